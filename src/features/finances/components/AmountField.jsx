import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@shared/components';
import { TextField } from '@shared/forms';
import { space } from '@shared/theme';

/** The amount of a `useAmountForm`. */
export function AmountField({ form, ...props }) {
  const { t } = useTranslation('finances');
  const unit = (
    <Text variant="label" tone="muted" style={styles.unit}>
      {form.getValues('currency')}
    </Text>
  );
  return (
    <TextField
      form={form}
      name="amountMinor"
      label={t('field.amount')}
      inputMode="decimal"
      trailing={unit}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: space.md },
});
