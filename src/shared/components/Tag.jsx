import { StyleSheet, View } from 'react-native';
import { radius } from '../theme/index.js';
import { Text } from './Text.jsx';
import { WASHES } from './washes.js';

/** A status in a word or two. */
export function Tag({ label, tone = 'muted' }) {
  return (
    <View className={WASHES[tone]} style={styles.tag}>
      <Text variant="overline" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: radius.pill },
});
