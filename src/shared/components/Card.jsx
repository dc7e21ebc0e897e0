import { StyleSheet, View } from 'react-native';
import { radius, space } from '../theme/index.js';
import { Touchable } from './Touchable.jsx';

/** `flush` drops the padding, for rows and pictures that reach the edge. */
export function Card({ flush = false, style, ...props }) {
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface
      className="border-line bg-card"
      style={[styles.card, !flush && styles.padded, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  padded: { padding: space.lg, gap: space.md },
});
