import { StyleSheet } from 'react-native';
import { size } from '../theme/index.js';
import { CountBadge } from './CountBadge.jsx';
import { Icon } from './Icon.jsx';
import { Touchable } from './Touchable.jsx';
import { withSteadyPress } from './withSteadyPress.jsx';

export const IconButton = withSteadyPress(function IconButton({
  icon,
  label,
  tone,
  count = 0,
  style,
  ...props
}) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={26} tone={tone} />
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { width: size.target, height: size.target, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: 2, right: 2 },
});
