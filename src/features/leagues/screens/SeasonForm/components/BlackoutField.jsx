import { blackoutSchema, blackoutsOf, daysOfBlackout } from '@rinkday/domain';
import { difference, union } from 'es-toolkit/array';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { spanOfDays } from '@features/leagues/utils/leagueLabels.js';
import { IconButton, ListRow, RowGroup } from '@shared/components';
import { DateField, FieldShell, useField } from '@shared/forms';
import { formatDay } from '@shared/libs/formatTime.js';
import { AddDialog } from './AddDialog.jsx';

function BlackoutDays({ form }) {
  const { t } = useTranslation('leagues');
  const from = useWatch({ control: form.control, name: 'from' });
  return (
    <>
      <DateField form={form} name="from" label={t('blackout.from')} />
      <DateField form={form} name="until" label={t('blackout.until')} fallback={from} />
    </>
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
        <AddDialog
          title={t('blackout.add')}
          schema={blackoutSchema}
          defaultValues={{ from: form.getValues('firstDay'), until: null }}
          Fields={BlackoutDays}
          onAdd={(blackout) => onChange(union(days, daysOfBlackout(blackout)).sort())}
          onClose={() => setAdding(false)}
        />
      )}
    </FieldShell>
  );
}
