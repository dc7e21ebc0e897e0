import { ScrollView, StyleSheet, View } from 'react-native';
import { useViewChoice } from '../hooks/index.js';
import { size, space } from '../theme/index.js';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** The tabs within a screen. `options` are `{ value, label }`. */
export function UnderlineTabs({ options, value, onChange }) {
  const [shown, choose] = useViewChoice(value, onChange);
  return (
    <View className="border-line" style={styles.rule}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {options.map((option) => {
          const selected = option.value === shown;
          return (
            <Touchable
              key={option.value}
              role="tab"
              aria-selected={selected}
              onPress={() => choose(option.value)}
              className={selected ? 'border-ink' : 'border-clear'}
              style={styles.tab}
            >
              <Text variant="label" tone={selected ? 'ink' : 'muted'} centered>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { borderBottomWidth: 1 },
  tabs: { flexGrow: 1, paddingHorizontal: space.md },
  tab: {
    flexGrow: 1,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderBottomWidth: 3,
  },
});
