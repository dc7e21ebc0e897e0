import { StyleSheet, View } from 'react-native';
import { size, space } from '../theme/index.js';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** `action` is an optional `{ label, onPress }` beside the title. */
export function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.top}>
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" tone="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
  action: {
    minHeight: size.target,
    minWidth: size.target,
    marginVertical: -10,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
