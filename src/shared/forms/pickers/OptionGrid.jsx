import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '@shared/components';
import { radius, size } from '@shared/theme';
import { FieldShell } from '../FieldShell.jsx';

/** Many short, exclusive `options` (`{ value, label }`) in even columns. */
export function OptionGrid({ label, columns, options, value, onChange }) {
  const width = `${Math.floor(1000 / columns) / 10}%`;
  return (
    <FieldShell label={label}>
      <View role="radiogroup" aria-label={label} className="bg-wash" style={styles.grid}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={selected}
              onPress={() => onChange(option.value)}
              className={selected ? 'bg-selected' : 'bg-clear'}
              style={[styles.cell, { width }]}
            >
              <Text
                variant="label"
                tone={selected ? 'onSelected' : 'ink'}
                centered
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
  cell: { minHeight: size.target, justifyContent: 'center', borderRadius: radius.control },
});
