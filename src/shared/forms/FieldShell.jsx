import { Children, useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/index.js';
import { space } from '../theme/index.js';
import { describeProblem } from './useSchemaForm.js';

/** Binds a control to the form: `{ value, onChange, onBlur, focusRef, error }`. */
export function useField({ control, shownFields }, name) {
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, onBlur, ref: focusRef } = field;
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);
  const message = fieldState.error?.message ?? fieldState.error?.root?.message;
  return { value, onChange, onBlur, focusRef, error: message ? describeProblem(message) : null };
}

/** The label above a control, and its error or hint below. */
export function FieldShell({ label, optional = false, hint, error, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      {Boolean(label) && (
        <Text variant="label" tone="muted">
          {optional ? t('form.optional', { label }) : label}
        </Text>
      )}
      {children}
      {Boolean(error ?? hint) && (
        <Text variant="caption" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

/** Fields side by side. */
export function FieldPair({ children }) {
  return (
    <View style={styles.pair}>
      {Children.map(children, (field) => field && <View style={styles.half}>{field}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
