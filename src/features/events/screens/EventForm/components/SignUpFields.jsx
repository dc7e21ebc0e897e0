import { useTranslation } from 'react-i18next';
import { FieldPair, FieldShell, SelectField, TextField } from '@shared/forms';

const DEADLINE_HOURS = [1, 2, 3, 6, 12, 24, 48, 72, 120, 168, 336, 672];

export function SignUpFields({ form }) {
  const { t } = useTranslation('events');
  const deadlines = DEADLINE_HOURS.map((value) => ({
    value,
    label: value < 24 ? t('form.hoursBefore', { count: value }) : t('form.daysBefore', { count: value / 24 }),
  }));
  const limit = { form, inputMode: 'numeric', placeholder: t('form.noLimit') };
  return (
    <>
      <SelectField
        form={form}
        name="deadlineHours"
        label={t('form.deadline')}
        optional
        placeholder={t('form.noDeadline')}
        options={deadlines}
      />
      <FieldShell hint={t('form.capacityHint')}>
        <FieldPair>
          <TextField {...limit} name="capacity" label={t('form.capacity')} />
          <TextField {...limit} name="goalieCapacity" label={t('form.goalieCapacity')} />
        </FieldPair>
      </FieldShell>
      <TextField form={form} name="note" label={t('form.note')} optional multiline />
    </>
  );
}
