import { chargeSchema, usualDueDate } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { TeamGate } from '@features/teams';
import { showToast } from '@shared/feedback';
import { DateField, FormScreen, SegmentField, TextField } from '@shared/forms';
import { useGoBack, useNewId, useNow } from '@shared/hooks';
import { AmountField } from '../../components/AmountField.jsx';
import { useAmountForm } from '../../hooks/useAmountForm.js';
import { useChargeMembers } from '../../services/financeMutations.js';
import { BillPreview } from './components/BillPreview.jsx';
import { PayersField } from './components/PayersField.jsx';
import { PriceChips } from './components/PriceChips.jsx';

function ChargeForm({ team, roster, spotId }) {
  const { t } = useTranslation('finances');
  const goBack = useGoBack();
  const form = useAmountForm(team, {
    schema: chargeSchema,
    defaultValues: {
      billId: useNewId(),
      title: '',
      priceItemId: null,
      split: false,
      dueDate: usualDueDate(team, useNow()),
      spotIds: roster.byId[spotId] ? [spotId] : [],
    },
    onSubmit: useChargeMembers().run,
    onDone({ chargeIds }) {
      goBack();
      showToast(t('bill.done', { count: chargeIds.length }));
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('charge.new')}
      glow={[team.colorPrimary]}
      submitLabel={t('bill.submit')}
      status={<BillPreview control={form.control} currency={team.currency} />}
    >
      <PriceChips form={form} team={team} />
      <TextField form={form} name="title" label={t('bill.title')} placeholder={t('bill.titleExample')} />
      <AmountField form={form} />
      <SegmentField
        form={form}
        name="split"
        label={t('bill.mode')}
        options={[
          { value: false, label: t('bill.each') },
          { value: true, label: t('bill.split') },
        ]}
      />
      <DateField form={form} name="dueDate" label={t('charge.dueDate')} />
      <PayersField form={form} team={team} roster={roster} />
    </FormScreen>
  );
}

export function ChargeFormScreen({ route: { params } }) {
  const { t } = useTranslation('finances');
  return (
    <TeamGate teamId={params.teamId} permission="manageFinances" title={t('charge.new')}>
      {(team, roster) => <ChargeForm team={team} roster={roster} spotId={params.spotId} />}
    </TeamGate>
  );
}
