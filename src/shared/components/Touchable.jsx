import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** The base of everything tappable: a button by default, and dimmed while pressed. */
export function Touchable({ style, disabled, ...props }) {
  const [isPressed, setPressed] = useState(false);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[style, (isPressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.55 },
});
