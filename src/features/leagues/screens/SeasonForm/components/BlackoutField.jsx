import { blackoutSchema, blackoutsOf, daysOfBlackout } from '@rinkday/domain';
import { difference, union } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { spanOfDays } from '@features/leagues/utils/leagueLabels.js';
import { Button, Dialog, IconButton, ListRow, RowGroup } from '@shared/components';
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

  function renderBlackout(blackout) {
    const when = spanOfDays(blackout.from, blackout.until, formatDay);
    const remove = (
      <IconButton
        icon="close"
        tone="muted"
        label={t('blackout.remove', { when })}
        onPress={() => onChange(difference(days, daysOfBlackout(blackout)))}
      />
    );
    return <ListRow key={blackout.from} title={when} actions={remove} />;
  }

  return (
    <FieldShell label={t('blackout.label')} hint={t('blackout.hint')} error={error}>
      <RowGroup>
        {blackoutsOf(days).map(renderBlackout)}
        <ListRow icon="plus" title={t('blackout.add')} trailing={null} onPress={() => setAdding(true)} />
      </RowGroup>
      {isAdding && (
        <AddBlackoutDialog
          onAdd={(added) => onChange(union(days, added).sort())}
          onClose={() => setAdding(false)}
        />
      )}
    </FieldShell>
  );
}
