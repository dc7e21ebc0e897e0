import { formatSeconds } from '@rinkday/domain';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../theme/index.js';
import { Icon } from './Icon.jsx';
import { TeamGradient } from './TeamGradient.jsx';
import { Text } from './Text.jsx';

/** Stands for a video in a list, where loading each one for its first frame would cost too much. */
export function VideoPoster({ color, headline, durationSec, style }) {
  return (
    <TeamGradient color={color} style={[styles.poster, style]}>
      <View className="bg-selected" style={styles.disc}>
        <Icon name="play" size={26} tone="onSelected" />
      </View>
      {Boolean(headline) && (
        <Text variant="number" style={styles.headline}>
          {headline}
        </Text>
      )}
      {durationSec > 0 && (
        <Text variant="overline" style={styles.length}>
          {formatSeconds(durationSec)}
        </Text>
      )}
    </TeamGradient>
  );
}

const styles = StyleSheet.create({
  poster: { aspectRatio: 16 / 9, alignItems: 'center', justifyContent: 'center' },
  disc: { padding: space.sm, borderRadius: radius.pill },
  headline: { position: 'absolute', top: space.sm, left: space.md },
  length: { position: 'absolute', bottom: 10, left: space.md },
});
