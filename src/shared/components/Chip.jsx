import { ScrollView, StyleSheet, View } from 'react-native';
import { size, space } from '../theme/index.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';
import { withSteadyPress } from './withSteadyPress.jsx';

/** A choice. Its `role` is 'radio' among exclusive ones, and otherwise 'checkbox'. */
export const Chip = withSteadyPress(function Chip({
  label,
  icon,
  selected = false,
  role = 'radio',
  ...props
}) {
  const tone = selected ? 'onSelected' : 'ink';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={selected}
      className={selected ? 'border-selected bg-selected' : 'border-line bg-card'}
      style={styles.chip}
      {...props}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

/** Chips that wrap, or with `scrolls`, one line that runs to the screen's edges. */
export function ChipRow({ scrolls = false, ...props }) {
  if (!scrolls) return <View style={styles.wrapping} {...props} />;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.line}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: size.target / 2,
  },
  label: { flexShrink: 1 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  line: { gap: space.sm, paddingHorizontal: space.gutter },
});
