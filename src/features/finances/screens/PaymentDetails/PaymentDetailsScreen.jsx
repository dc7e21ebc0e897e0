import { paymentDetailsSchema } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useTeam } from '@features/teams';
import { QueryScreen, Text } from '@shared/components';
import { combineQueries } from '@shared/data';
import { FormScreen, TextField, useSchemaForm } from '@shared/forms';
import { useGoBack } from '@shared/hooks';
import { useCanKeepKitty } from '../../hooks/useCanKeepKitty.js';
import { useSavePaymentDetails } from '../../services/financeMutations.js';
import { usePaymentDetails } from '../../services/financeQueries.js';

const BANK_CODE = { autoCapitalize: 'characters', autoCorrect: false };

const FIELDS = {
  payee: { autoCapitalize: 'words' },
  iban: BANK_CODE,
  bic: BANK_CODE,
  link: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  instructions: { multiline: true },
};

function PaymentDetailsForm({ team, details }) {
  const { t } = useTranslation('finances');
  const typed = Object.fromEntries(Object.keys(FIELDS).map((name) => [name, details?.[name] ?? '']));
  const form = useSchemaForm({
    schema: paymentDetailsSchema,
    defaultValues: { teamId: team.id, currency: team.currency, ...typed },
    onSubmit: useSavePaymentDetails().run,
    onDone: useGoBack(),
  });
  return (
    <FormScreen form={form} title={t('details.title')} glow={[team.colorPrimary]}>
      <Text tone="muted">{t('details.about')}</Text>
      {Object.entries(FIELDS).map(([name, input]) => (
        <TextField
          key={name}
          optional
          form={form}
          name={name}
          label={t(`field.${name}`)}
          hint={t(`fieldHint.${name}`)}
          {...input}
        />
      ))}
    </FormScreen>
  );
}

export function PaymentDetailsScreen({ route: { params } }) {
  const { t } = useTranslation('finances');
  const query = combineQueries([useTeam(params.teamId), usePaymentDetails(params.teamId)]);
  return (
    <QueryScreen title={t('details.title')} query={query} isAllowed={useCanKeepKitty(params.teamId)}>
      {/* The key keeps an account saved on the phone from being shown, and saved again, in place of a newer one. */}
      {([team, details]) => (
        <PaymentDetailsForm key={JSON.stringify(details)} team={team} details={details} />
      )}
    </QueryScreen>
  );
}
