import { useNavigation } from '@react-navigation/native';
import { plannedDays, planSeries } from '@rinkday/domain';
import { xor } from 'es-toolkit/array';
import { attempt } from 'es-toolkit/util';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow, Notice, RowGroup, SwitchRow } from '@shared/components';
import { DateField, FieldShell, useField } from '@shared/forms';
import { useNow } from '@shared/hooks';
import { formatDay } from '@shared/libs/formatTime.js';
import { describeSeriesChanges } from '@features/events/utils/describeSeriesChanges.js';
import { spellDay } from '@features/events/utils/eventTime.js';
import { WEEK } from '@shared/libs/weeks.js';
import { usualSeriesFrom } from './RepeatFields.jsx';
import { SeriesPreview } from './SeriesPreview.jsx';

const setRule = (form, rule) =>
  Object.entries(rule).forEach(([name, value]) => form.setValue(name, value, { shouldDirty: true }));

function WeekdaysField({ form, usual }) {
  const { t } = useTranslation('events');
  const { value, onChange, error } = useField(form, 'weekdays');
  const chosen = value ?? usual;

  function toggle(weekday) {
    const next = xor(chosen, [weekday]);
    onChange(xor(next, usual).length > 0 ? next : null);
  }

  return (
    <FieldShell label={t('form.weekdays')} error={error}>
      <ChipRow role="group" aria-label={t('form.weekdays')}>
        {WEEK.map(({ value: weekday, label }) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            selected={chosen.includes(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </ChipRow>
    </FieldShell>
  );
}

/** Stands for the end of a series that was split, since a later end would double the part that follows. */
function SequelNotice({ sequel }) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();
  const day = formatDay(sequel.start, sequel.timeZone);
  const onPress = () => navigation.navigate('EditEvent', { eventId: sequel.id });
  return (
    <Notice text={t('series.sequel', { day })} action={{ label: t('series.openSequel', { day }), onPress }} />
  );
}

/** The weekdays and the end of a series from `event` on. Each stays null in the form until it is changed. */
export function SeriesFields({ form, event, series, sequel }) {
  const { t } = useTranslation('events');
  const now = useNow();
  const [day, startTime, weekdays, until] = useWatch({
    control: form.control,
    name: ['day', 'startTime', 'weekdays', 'until'],
  });
  const planWith = (rule) => planSeries({ series, event, form: { day, startTime, ...rule }, now });
  const asItIs = planWith({});
  const [refusal, plan] = attempt(() => (weekdays || until ? planWith({ weekdays, until }) : asItIs));
  const repeats = Boolean(event.recurrenceId || until);
  const switchTo = (isOn) =>
    setRule(form, { weekdays: null, until: isOn ? usualSeriesFrom(day).until : null });

  return (
    <>
      {!event.recurrenceId && (
        <RowGroup>
          <SwitchRow title={t('form.repeats')} value={repeats} onChange={switchTo} />
        </RowGroup>
      )}
      {repeats && (
        <>
          <WeekdaysField form={form} usual={asItIs.weekdays} />
          {sequel ? (
            <SequelNotice sequel={sequel} />
          ) : (
            <DateField
              form={form}
              name="until"
              label={t('form.until')}
              describe={spellDay}
              fallback={(plan ?? asItIs).until}
            />
          )}
          <SeriesPreview
            refusal={refusal}
            days={plan && plannedDays(plan.steps)}
            summary={plan && describeSeriesChanges(plan.steps, t)}
          />
        </>
      )}
    </>
  );
}
