import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '../theme/index.js';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

/** A pill of two to four exclusive `options`, each `{ value, label }`. */
export function Segments({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="bg-wash" style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            className={selected ? 'bg-selected' : 'bg-clear'}
            style={[styles.segment, !option.label.includes(' ') && styles.oneWord]}
          >
            <Text
              variant="label"
              tone={selected ? 'onSelected' : 'muted'}
              centered
              maxFontSizeMultiplier={options.length > 2 ? 1.2 : 1.4}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.pill },
  // A single word has nowhere to break.
  oneWord: { flexShrink: 0, maxWidth: '60%' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.target,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
  },
});
