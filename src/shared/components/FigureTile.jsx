import { StyleSheet } from 'react-native';
import { Card } from './Card.jsx';
import { Text } from './Text.jsx';

/** A label above one large figure. Tiles share a line inside a ButtonRow. */
export function FigureTile({ label, figure, tone = 'ink', onPress }) {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      <Text variant="figure" tone={tone}>
        {figure}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 2 },
});
