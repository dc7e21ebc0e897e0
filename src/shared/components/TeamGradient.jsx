import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { ColorScope, teamPaint } from '../theme/index.js';

/** A surface in a team's colour. Text in the 'ink' tone is readable on it, whatever the colour. */
export function TeamGradient({ color, style, children }) {
  const { gradient, scheme } = teamPaint(color);
  return (
    <ColorScope scheme={scheme} style={[styles.surface, { backgroundColor: gradient[0] }, style]}>
      <LinearGradient
        colors={gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </ColorScope>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden' },
});
