import { dayOf, LEDGER_CATEGORIES, ledgerEntrySchema } from '@rinkday/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TeamGate } from '@features/teams';
import { ChoiceField, DateField, FormScreen, SegmentField, TextField } from '@shared/forms';
import { useGoBack, useNewId, useNow } from '@shared/hooks';
import { AmountField } from '../../components/AmountField.jsx';
import { CATEGORY_ICONS } from '../../constants/categoryIcons.js';
import { useAmountForm } from '../../hooks/useAmountForm.js';
import { useAddEntry } from '../../services/financeMutations.js';

function EntryForm({ team }) {
  const { t } = useTranslation('finances');
  const form = useAmountForm(team, {
    schema: ledgerEntrySchema,
    defaultValues: {
      entryId: useNewId(),
      type: 'expense',
      category: '',
      date: dayOf(useNow(), team.timeZone),
      note: '',
    },
    onSubmit: useAddEntry().run,
    onDone: useGoBack(),
  });
  const type = useWatch({ control: form.control, name: 'type' });

  return (
    <FormScreen form={form} title={t('ledger.add')} glow={[team.colorPrimary]}>
      <SegmentField
        form={form}
        name="type"
        label={t('ledger.type')}
        hint={type === 'income' ? t('ledger.incomeHint') : null}
        options={Object.keys(LEDGER_CATEGORIES).map((value) => ({ value, label: t(`ledger.${value}`) }))}
      />
      <AmountField form={form} />
      <ChoiceField
        form={form}
        name="category"
        label={t('ledger.category')}
        options={LEDGER_CATEGORIES[type].map((value) => ({
          value,
          label: t(`category.${value}`),
          icon: CATEGORY_ICONS[value],
        }))}
      />
      <DateField form={form} name="date" label={t('ledger.date')} />
      <TextField form={form} name="note" label={t('ledger.note')} optional />
    </FormScreen>
  );
}

export function EntryFormScreen({ route: { params } }) {
  const { t } = useTranslation('finances');
  return (
    <TeamGate teamId={params.teamId} permission="manageFinances" title={t('ledger.add')}>
      {(team) => <EntryForm team={team} />}
    </TeamGate>
  );
}
