import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '../components/index.js';
import { InputBox } from '../components/Input.jsx';
import { FieldShell, useField } from './FieldShell.jsx';

/**
 * A field that shows `describe(value)` and, when tapped, `renderPicker({ value, pick, close })`.
 * `fallback` stands for the value until one is picked.
 */
export function PickerField({
  form,
  name,
  icon,
  placeholder,
  fallback,
  describe,
  renderPicker,
  disabled,
  onPicked,
  ...shell
}) {
  const { t } = useTranslation();
  const { value: stored, onChange, error } = useField(form, name);
  const value = stored ?? fallback;
  const [isOpen, setOpen] = useState(false);
  const hasValue = value !== null && value !== undefined && value !== '';
  const text = hasValue ? describe(value) : placeholder;

  function open() {
    Keyboard.dismiss();
    setOpen(true);
  }

  function pick(picked) {
    setOpen(false);
    onChange(picked);
    onPicked?.(picked, value);
  }

  return (
    <FieldShell error={error} {...shell}>
      <View style={styles.line}>
        <View style={styles.grow}>
          <InputBox
            as={Touchable}
            aria-label={`${shell.label}: ${text}`}
            aria-haspopup="dialog"
            invalid={Boolean(error)}
            disabled={disabled}
            onPress={open}
          >
            <Text tone={hasValue ? 'ink' : 'muted'} style={styles.grow}>
              {text}
            </Text>
            <Icon name={icon} size={20} tone="muted" />
          </InputBox>
        </View>
        {shell.optional && hasValue && (
          <IconButton
            icon="close"
            tone="muted"
            label={t('action.clear', { label: shell.label })}
            onPress={() => pick(null)}
          />
        )}
      </View>
      {isOpen && renderPicker({ value: hasValue ? value : null, pick, close: () => setOpen(false) })}
    </FieldShell>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
});
