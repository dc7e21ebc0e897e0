import { blackoutSchema, daysOfBlackout } from '@rinkday/domain';
import { union, without } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChipRow, Dialog } from '@shared/components';
import { DateField, FieldShell, SubmitButton, useField, useSchemaForm } from '@shared/forms';
import { formatDay } from '@shared/libs/formatTime.js';

function AddBlackoutDialog({ onAdd, onClose }) {
  const { t } = useTranslation('leagues');
  const form = useSchemaForm({
    schema: blackoutSchema,
    defaultValues: { from: null, until: null },
    onSubmit: (blackout) => onAdd(daysOfBlackout(blackout)),
    onDone: onClose,
  });
  return (
    <Dialog title={t('blackout.add')} onDismiss={onClose}>
      <DateField form={form} name="from" label={t('blackout.from')} />
      <DateField form={form} name="until" label={t('blackout.until')} optional />
      <SubmitButton form={form} label={t('ice.submit')} />
      <Button kind="quiet" label={t('action.cancel')} onPress={onClose} />
    </Dialog>
  );
}

export function BlackoutField({ form }) {
  const { t } = useTranslation('leagues');
  const { value: days, onChange, error } = useField(form, 'blackoutDays');
  const [isAdding, setAdding] = useState(false);
  return (
    <FieldShell label={t('blackout.label')} hint={t('blackout.hint')} error={error}>
      <ChipRow>
        {days.map((day) => (
          <Button
            key={day}
            compact
            kind="secondary"
            icon="close"
            label={formatDay(day)}
            aria-label={t('blackout.remove', { day: formatDay(day) })}
            onPress={() => onChange(without(days, day))}
          />
        ))}
        <Button
          compact
          kind="secondary"
          icon="plus"
          label={t('blackout.add')}
          onPress={() => setAdding(true)}
        />
      </ChipRow>
      {isAdding && (
        <AddBlackoutDialog
          onAdd={(added) => onChange(union(days, added).sort())}
          onClose={() => setAdding(false)}
        />
      )}
    </FieldShell>
  );
}
