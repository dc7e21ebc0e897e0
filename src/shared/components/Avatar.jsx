import { initialsOf } from '@rinkday/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../theme/index.js';
import { Text } from './Text.jsx';

/** A person: their jersey number, or failing that their initials. */
export const Avatar = memo(function Avatar({ name, jersey = null, size = 40 }) {
  const letters = name ? initialsOf(name).replace(/[. ]/g, '') : '–';
  return (
    <View
      aria-hidden={jersey === null}
      className="bg-wash"
      style={[styles.disc, { width: size, height: size }]}
    >
      <Text
        variant="number"
        tone={jersey === null ? 'muted' : 'ink'}
        allowFontScaling={false}
        style={{ fontSize: size * (jersey === null ? 0.42 : 0.52), lineHeight: size * 0.65 }}
      >
        {jersey ?? letters}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
