import { plainAmount } from '@rinkday/domain';
import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { Icon, ListRow, RowGroup } from '@shared/components';
import { copyText } from '@shared/feedback';

const inFours = (iban) => iban.match(/.{1,4}/g).join(' ');

// A German banking app takes the dot in "12.50" for a thousands mark.
const withLocalDecimals = (amount) =>
  amount.replace('.', getLocales()[0].decimalSeparator === ',' ? ',' : '.');

/** Those of the payment's `fields` that it has. A tap copies one, in the form that a banking app takes. */
export function CopyRows({ request, fields }) {
  const { t } = useTranslation('finances');
  const values = {
    ...request,
    amount: withLocalDecimals(plainAmount(request.amountMinor, request.currency)),
  };
  const shown = (field) => (field === 'iban' ? inFours(values.iban) : values[field]);
  return (
    <RowGroup>
      {fields
        .filter((field) => values[field])
        .map((field) => (
          <ListRow
            key={field}
            aria-label={t('pay.copy', { label: t(`field.${field}`), value: shown(field) })}
            title={shown(field)}
            subtitle={t(`field.${field}`)}
            trailing={<Icon name="content-copy" size={20} tone="muted" />}
            onPress={() => copyText(values[field])}
          />
        ))}
    </RowGroup>
  );
}
