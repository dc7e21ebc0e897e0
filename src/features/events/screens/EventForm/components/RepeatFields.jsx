import { inZone, shiftDay, weeklyDays } from '@rinkday/domain';
import { groupBy } from 'es-toolkit/array';
import { attempt } from 'es-toolkit/util';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Text } from '@shared/components';
import { ChoiceField, DateField, SwitchField } from '@shared/forms';
import { describeError } from '@shared/libs/errors.js';
import { formatAs } from '@shared/libs/formatTime.js';
import { WEEK } from '@features/events/utils/weeks.js';

/** Where a series starts from, so that switching it on shows a preview at once. */
export const usualSeriesFrom = (day) => ({
  weekdays: [inZone(day, 'utc').weekday],
  until: shiftDay(day, { weeks: 8 }),
});

function SeriesPreview(rule) {
  const { t } = useTranslation('events');
  const [refusal, days] = attempt(() => weeklyDays(rule));
  if (refusal) return <Notice tone="warning" text={describeError(refusal)} />;
  if (days.length === 0) return <Notice tone="warning" text={t('problem.noOccurrence')} />;

  const byMonth = groupBy(days, (day) => formatAs('LLL yyyy', day, 'utc'));
  return (
    <Card>
      <Text variant="strong">{t('form.preview', { count: days.length })}</Text>
      {Object.entries(byMonth).map(([month, inMonth]) => (
        <Text key={month} variant="caption" tone="muted">
          <Text variant="label">{`${month}: `}</Text>
          {inMonth.map((day) => formatAs('ccc\u00A0d', day, 'utc')).join(', ')}
        </Text>
      ))}
    </Card>
  );
}

export function RepeatFields({ form }) {
  const { t } = useTranslation('events');
  const [repeats, from, weekdays, until] = useWatch({
    control: form.control,
    name: ['repeats', 'day', 'weekdays', 'until'],
  });
  return (
    <>
      <SwitchField form={form} name="repeats" label={t('form.repeats')} />
      {repeats && (
        <>
          <ChoiceField multiple form={form} name="weekdays" label={t('form.weekdays')} options={WEEK} />
          <DateField form={form} name="until" label={t('form.until')} />
          {until && <SeriesPreview {...{ from, weekdays, until }} />}
        </>
      )}
    </>
  );
}
