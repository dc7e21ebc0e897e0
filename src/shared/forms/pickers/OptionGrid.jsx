import { StyleSheet, View } from 'react-native';
import { Segment } from '@shared/components/Segments.jsx';
import { radius, size } from '@shared/theme';
import { FieldShell } from '../FieldShell.jsx';

/** Many short, exclusive `options` (`{ value, label }`) in even columns. */
export function OptionGrid({ label, columns, options, value, onChange }) {
  const width = `${Math.floor(1000 / columns) / 10}%`;
  return (
    <FieldShell label={label}>
      <View role="radiogroup" aria-label={label} className="bg-wash" style={styles.grid}>
        {options.map((option) => (
          <Segment
            key={option.value}
            label={option.label}
            selected={option.value === value}
            tone="ink"
            largestText={1.3}
            onPress={() => onChange(option.value)}
            style={[styles.cell, { width }]}
          />
        ))}
      </View>
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.control },
  cell: { minHeight: size.target, justifyContent: 'center', borderRadius: radius.control },
});
