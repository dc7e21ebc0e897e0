import { foldText, weeklyIceSchema } from '@rinkday/domain';
import { sortBy, uniqBy, without } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, RowGroup } from '@shared/components';
import { ChoiceField, FieldShell, TextField, TimeField, useField } from '@shared/forms';
import { formatAs, formatTime } from '@shared/libs/formatTime.js';
import { AddDialog } from './AddDialog.jsx';

const FIRST_SLOT = { weekdays: [], time: '21:00', rink: '' };

const weekdayName = (pattern, weekday) => formatAs(pattern, `2001-W01-${weekday}`);
const WEEKDAYS = range(1, 8).map((value) => ({ value, label: weekdayName('ccc', value) }));

const keyOf = ({ weekday, time, rink }) => `${weekday} ${time} ${foldText(rink)}`;

function IceTime({ form }) {
  const { t } = useTranslation('leagues');
  return (
    <>
      <ChoiceField form={form} name="weekdays" label={t('ice.weekdays')} options={WEEKDAYS} multiple />
      <TimeField form={form} name="time" label={t('ice.time')} />
      <TextField form={form} name="rink" label={t('ice.rink')} autoCapitalize="words" />
    </>
  );
}

export function WeeklyIceField({ form }) {
  const { t } = useTranslation('leagues');
  const { value: slots, onChange, error } = useField(form, 'slots');
  const [isAdding, setAdding] = useState(false);
  const latest = slots.at(-1);
  const add = ({ weekdays, time, rink }) =>
    onChange(uniqBy([...slots, ...weekdays.map((weekday) => ({ weekday, time, rink }))], keyOf));

  function renderSlot(slot) {
    const when = `${weekdayName('cccc', slot.weekday)} ${formatTime(slot.time, 'utc')}`;
    const remove = (
      <IconButton
        icon="close"
        tone="muted"
        label={t('ice.remove', { when, rink: slot.rink })}
        onPress={() => onChange(without(slots, slot))}
      />
    );
    return <ListRow key={keyOf(slot)} title={when} subtitle={slot.rink} actions={remove} />;
  }

  return (
    <FieldShell label={t('ice.label')} hint={t('ice.hint')} error={error}>
      <RowGroup>
        {sortBy(slots, [keyOf]).map(renderSlot)}
        <ListRow icon="plus" title={t('ice.add')} trailing={null} onPress={() => setAdding(true)} />
      </RowGroup>
      {isAdding && (
        <AddDialog
          title={t('ice.add')}
          schema={weeklyIceSchema}
          defaultValues={latest ? { ...latest, weekdays: [latest.weekday] } : FIRST_SLOT}
          Fields={IceTime}
          onAdd={add}
          onClose={() => setAdding(false)}
        />
      )}
    </FieldShell>
  );
}
