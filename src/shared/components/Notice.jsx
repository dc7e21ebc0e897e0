import { StyleSheet, View } from 'react-native';
import { radius, space } from '../theme/index.js';
import { Button } from './Button.jsx';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';
import { WASHES } from './washes.js';

const ICONS = { good: 'check-circle-outline', warning: 'alert-outline', danger: 'alert-circle-outline' };

/** A sentence that needs attention, with an optional `action` (a Button's props). */
export function Notice({
  text,
  tone = 'accent',
  icon = ICONS[tone] ?? 'information-outline',
  action,
  style,
}) {
  return (
    <View role="alert" aria-live="polite" className={WASHES[tone]} style={[styles.notice, style]}>
      <View style={styles.message}>
        <Icon name={icon} size={18} tone={tone} />
        <Text variant="caption" tone={tone} style={styles.text}>
          {text}
        </Text>
      </View>
      {action && <Button compact kind="secondary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  // A button that would leave the sentence less room goes below it.
  message: { flexGrow: 1, flexBasis: '55%', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1, minWidth: 0 },
});
