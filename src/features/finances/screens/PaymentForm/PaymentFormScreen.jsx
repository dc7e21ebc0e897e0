import {
  dayOf,
  isOpenCharge,
  partPaymentSchema,
  PAYMENT_METHODS,
  plainAmount,
  sumUnpaid,
} from '@rinkday/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SpotRow, TeamGate } from '@features/teams';
import { QueryScreen, RowGroup } from '@shared/components';
import { showToast } from '@shared/feedback';
import { ChoiceField, DateField, FormScreen } from '@shared/forms';
import { useGoBack, useNewId, useNow } from '@shared/hooks';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { AmountField } from '../../components/AmountField.jsx';
import { useAmountForm } from '../../hooks/useAmountForm.js';
import { useRecordPartPayment } from '../../services/financeMutations.js';
import { useCharges } from '../../services/financeQueries.js';
import { refsTo } from '../../utils/refsTo.js';
import { showAmount } from '../../utils/showAmount.js';

function PaymentForm({ team, roster, charges }) {
  const { t } = useTranslation('finances');
  const goBack = useGoBack();
  const [{ spotId, title, currency, reportedMethod }] = charges;
  const owedMinor = sumUnpaid(charges.filter(isOpenCharge));
  const form = useAmountForm(team, {
    schema: partPaymentSchema,
    defaultValues: {
      ...refsTo(charges),
      paymentId: useNewId(),
      amountMinor: plainAmount(owedMinor, currency),
      owedMinor,
      method: reportedMethod ?? PAYMENT_METHODS[0],
      date: dayOf(useNow(), team.timeZone),
    },
    onSubmit: useRecordPartPayment().run,
    onDone(_, { amountMinor }) {
      goBack();
      showToast(t('record.done', { amount: showAmount(amountMinor, currency) }));
    },
  });
  const { setValue } = form;
  useEffect(() => setValue('owedMinor', owedMinor), [setValue, owedMinor]);

  return (
    <FormScreen form={form} title={t('record.title')} glow={[team.colorPrimary]}>
      <RowGroup>
        <SpotRow
          spot={roster.byId[spotId]}
          subtitle={joinFacts(
            t('record.open', { amount: showAmount(owedMinor, currency) }),
            t('charges.some', { title, count: charges.length }),
          )}
          onPress={null}
        />
      </RowGroup>
      <AmountField form={form} selectTextOnFocus hint={t('record.partHint', { count: charges.length })} />
      <ChoiceField
        form={form}
        name="method"
        label={t('charge.method')}
        options={PAYMENT_METHODS.map((value) => ({ value, label: t(`method.${value}`) }))}
      />
      <DateField form={form} name="date" label={t('record.paidOn')} />
    </FormScreen>
  );
}

/** Records any amount, on any day, towards one member's `chargeIds`, a list with commas. */
export function PaymentFormScreen({ route: { params } }) {
  const { t } = useTranslation('finances');
  const { teamId, chargeIds } = params;
  const query = useCharges(chargeIds ? chargeIds.split(',') : []);
  const areOfTeam = Boolean(chargeIds) && !query.data?.some((charge) => charge?.teamId !== teamId);
  return (
    <TeamGate teamId={teamId} permission="manageFinances" title={t('record.title')}>
      {(team, roster) => (
        <QueryScreen title={t('record.title')} query={query} isAllowed={areOfTeam}>
          {(charges) => <PaymentForm team={team} roster={roster} charges={charges} />}
        </QueryScreen>
      )}
    </TeamGate>
  );
}
