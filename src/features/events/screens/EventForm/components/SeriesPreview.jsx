import { groupBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Text } from '@shared/components';
import { describeError } from '@shared/libs/errors.js';
import { formatAs } from '@shared/libs/formatTime.js';

/** The `days` of a series by month, or the `refusal` that says why there are none. */
export function SeriesPreview({ refusal, days, summary }) {
  const { t } = useTranslation('events');
  if (refusal) return <Notice tone="warning" text={describeError(refusal)} />;
  if (days.length === 0) return <Notice tone="warning" text={t('problem.noOccurrence')} />;

  const byMonth = groupBy(days, (day) => formatAs('LLL yyyy', day, 'utc'));
  return (
    <Card>
      <Text variant="strong">{t('form.preview', { count: days.length })}</Text>
      {Boolean(summary) && (
        <Text variant="label" tone="warning">
          {summary}
        </Text>
      )}
      {Object.entries(byMonth).map(([month, inMonth]) => (
        <Text key={month} variant="caption" tone="muted">
          <Text variant="label">{`${month}: `}</Text>
          {inMonth.map((day) => formatAs('ccc\u00A0d', day, 'utc')).join(', ')}
        </Text>
      ))}
    </Card>
  );
}
