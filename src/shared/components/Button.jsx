import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { radius, size, space, useColors } from '../theme/index.js';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';
import { withSteadyPress } from './withSteadyPress.jsx';

const KINDS = {
  primary: { surface: 'bg-selected', tone: 'onSelected' },
  secondary: { surface: 'bg-card border border-line', tone: 'ink' },
  quiet: { surface: '', tone: 'ink' },
  danger: { surface: 'bg-dangerWash', tone: 'danger' },
};

/** `busy` shows progress and ignores taps. `compact` is the pill for rows and headers. Long labels wrap. */
export const Button = withSteadyPress(function Button({
  label,
  icon,
  kind = 'primary',
  compact = false,
  busy = false,
  onPress,
  style,
  ...props
}) {
  const colors = useColors();
  const { surface, tone } = KINDS[kind];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={() => !busy && onPress()}
      className={surface}
      style={[styles.button, compact && styles.compact, style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={20} tone={tone} />
      )}
      <Text variant={compact ? 'label' : 'strong'} tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: size.target, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
