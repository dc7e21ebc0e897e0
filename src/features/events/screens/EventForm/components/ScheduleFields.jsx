import { EVENT_TYPES, hasGame, inZone } from '@rinkday/domain';
import { isEqual } from 'es-toolkit/predicate';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AfterFirstFrame, Notice } from '@shared/components';
import { ChoiceField, DateField, FieldPair, TextField, TimeField } from '@shared/forms';
import { spellDay } from '@features/events/utils/eventTime.js';
import { OpponentFields } from './OpponentFields.jsx';
import { usualSeriesFrom } from './RepeatFields.jsx';
import { RinkField } from './RinkField.jsx';

const MAY_TAKE_DAYS = ['tournament', 'camp'];

/** `moment` (a day or a time), moved by as much as `from` was moved `to`. */
const movedAlong = (moment, from, to) =>
  inZone(moment, 'utc').plus(inZone(to, 'utc').diff(inZone(from, 'utc')));

/** What, when and where. `event` is the one being edited, if any. */
export function ScheduleFields({ form, event }) {
  const { t } = useTranslation('events');
  const [type, startTime, endTime, endDay] = useWatch({
    control: form.control,
    name: ['type', 'startTime', 'endTime', 'endDay'],
  });
  const types = EVENT_TYPES.filter((value) => !event || hasGame({ type: value }) === hasGame(event));
  const field = (name) => ({ form, name, label: t(`form.${name}`) });

  function followDay(day, previous) {
    if (endDay) form.setValue('endDay', movedAlong(endDay, previous, day).toISODate());
    if (event) return;
    // What the coach has not chosen yet follows the date.
    const [was, usual] = [usualSeriesFrom(previous), usualSeriesFrom(day)];
    for (const name of ['weekdays', 'until']) {
      if (isEqual(form.getValues(name), was[name])) form.setValue(name, usual[name]);
    }
  }

  const keepLength = (time, previous) =>
    form.setValue('endTime', movedAlong(endTime, previous, time).toISOTime().slice(0, 5));

  return (
    <>
      <ChoiceField
        {...field('type')}
        options={types.map((value) => ({ value, label: t(`type.${value}`) }))}
      />
      {event?.opponentTeamId ? (
        <Notice text={t('form.agreed', { opponent: event.opponentName })} />
      ) : (
        hasGame({ type }) && (
          <AfterFirstFrame>
            <OpponentFields form={form} />
          </AfterFirstFrame>
        )
      )}
      <DateField {...field('day')} describe={spellDay} onPicked={followDay} />
      {(endDay || MAY_TAKE_DAYS.includes(type)) && (
        <DateField {...field('endDay')} describe={spellDay} optional />
      )}
      <FieldPair>
        <TimeField {...field('startTime')} hint={event?.timeTbd && t('form.tbdHint')} onPicked={keepLength} />
        <TimeField {...field('endTime')} hint={!endDay && endTime < startTime && t('form.nextDay')} />
      </FieldPair>
      <RinkField form={form} />
      <TextField {...field('title')} optional />
    </>
  );
}
