import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Input } from '../components/index.js';
import { FieldShell, useField } from './FieldShell.jsx';

/** Other props go to the TextInput: give each field the `inputMode` that it needs. */
export function TextField({ form, name, label, optional, hint, onChangeText, ...input }) {
  const { value, onChange, onBlur, focusRef, error } = useField(form, name);
  return (
    <FieldShell label={label} optional={optional} hint={hint} error={error}>
      <Input
        ref={focusRef}
        label={label}
        value={String(value ?? '')}
        invalid={Boolean(error)}
        onBlur={onBlur}
        onChangeText={(text) => {
          onChange(text);
          onChangeText?.(text);
        }}
        {...input}
      />
    </FieldShell>
  );
}

export function EmailField(props) {
  return (
    <TextField inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} {...props} />
  );
}

export function PasswordField(props) {
  const { t } = useTranslation();
  const [isShown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={isShown ? 'eye-off-outline' : 'eye-outline'}
      tone="muted"
      label={t(isShown ? 'form.hidePassword' : 'form.showPassword')}
      onPress={() => setShown(!isShown)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  );
}

/** An invite or sign-in code. Enter sends the form. */
export function CodeField({ form, ...props }) {
  return (
    <TextField
      form={form}
      name="code"
      autoCapitalize="characters"
      autoCorrect={false}
      onSubmitEditing={form.submit}
      {...props}
    />
  );
}
