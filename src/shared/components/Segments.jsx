import { StyleSheet, View } from 'react-native';
import { useViewChoice } from '../hooks/index.js';
import { radius, size, space } from '../theme/index.js';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';
import { withSteadyPress } from './withSteadyPress.jsx';

/** One of several exclusive choices that share a surface. */
export const Segment = withSteadyPress(function Segment({
  label,
  selected,
  tone = 'muted',
  largestText,
  ...props
}) {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      className={selected ? 'bg-selected' : 'bg-clear'}
      {...props}
    >
      <Text
        variant="label"
        tone={selected ? 'onSelected' : tone}
        centered
        maxFontSizeMultiplier={largestText}
      >
        {label}
      </Text>
    </Touchable>
  );
});

/** A pill of two to four exclusive `options`, each `{ value, label }`. */
export function Segments({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="bg-wash" style={styles.track}>
      {options.map((option) => (
        <Segment
          key={option.label}
          label={option.label}
          selected={option.value === value}
          largestText={options.length > 2 ? 1.2 : 1.4}
          onPress={() => onChange(option.value)}
          style={[styles.segment, !option.label.includes(' ') && styles.oneWord]}
        />
      ))}
    </View>
  );
}

/** Segments that choose what a screen shows. */
export function ViewSwitch({ value, onChange, ...props }) {
  const [shown, choose] = useViewChoice(value, onChange);
  return <Segments value={shown} onChange={choose} {...props} />;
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
