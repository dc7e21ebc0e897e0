import { shiftDay, weekdayOf, weeklyDays } from '@rinkday/domain';
import { attempt } from 'es-toolkit/util';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AfterFirstFrame } from '@shared/components';
import { ChoiceField, DateField, SwitchField } from '@shared/forms';
import { spellDay } from '@features/events/utils/eventTime.js';
import { WEEK } from '@shared/libs/weeks.js';
import { SeriesPreview } from './SeriesPreview.jsx';

/** Where a series starts from, so that switching it on shows a preview at once. */
export const usualSeriesFrom = (day) => ({ weekdays: [weekdayOf(day)], until: shiftDay(day, { weeks: 8 }) });

/** Whether and how a new event repeats. */
export function RepeatFields({ form }) {
  const { t } = useTranslation('events');
  const [repeats, from, weekdays, until] = useWatch({
    control: form.control,
    name: ['repeats', 'day', 'weekdays', 'until'],
  });
  const [refusal, days] = attempt(() => repeats && weeklyDays({ from, weekdays, until }));
  return (
    <>
      <SwitchField form={form} name="repeats" label={t('form.repeats')} />
      {repeats && (
        <AfterFirstFrame>
          <ChoiceField multiple form={form} name="weekdays" label={t('form.weekdays')} options={WEEK} />
          <DateField form={form} name="until" label={t('form.until')} describe={spellDay} />
          <SeriesPreview refusal={refusal} days={days} />
        </AfterFirstFrame>
      )}
    </>
  );
}
