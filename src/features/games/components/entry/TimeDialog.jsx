import { formatSeconds, parseTypedClock, periodLength, problem, secondsToClock } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Dialog } from '@shared/components';
import { SegmentField, SubmitButton, TextField, useSchemaForm } from '@shared/forms';
import { useClockFace } from '../../hooks/useClockFace.js';
import { periodMark } from '../../utils/wording.js';

const schemaFor = (rules) =>
  z
    .object({ period: z.int(), time: z.string().transform(parseTypedClock) })
    .superRefine(({ period, time }, context) => {
      const length = periodLength(rules, period);
      if (time !== null && time <= length) return;
      const message =
        time === null
          ? problem('games:problem.clock')
          : problem('games:problem.pastPeriod', { length: formatSeconds(length) });
      context.addIssue({ code: 'custom', path: ['time'], message });
    });

/** Asks for a time as the rink's clock shows it, in one of `periods`. `onPick` gets `{ period, clock }`. */
export function TimeDialog({ title, rules, moment, periods = [], onPick, onDismiss }) {
  const { t } = useTranslation('games');
  const { countsDown, face, flip } = useClockFace(rules);
  const form = useSchemaForm({
    schema: schemaFor(rules),
    defaultValues: { period: moment.period, time: face(moment) },
    onSubmit: ({ period, time }) => void onPick({ period, clock: secondsToClock(flip(period, time)) }),
    onDone: onDismiss,
  });
  const options = periods.map((value) => ({ value, label: periodMark(rules, value) }));
  return (
    <Dialog title={title} onDismiss={onDismiss}>
      {options.length > 1 && (
        <SegmentField form={form} name="period" label={t('clock.period')} options={options} />
      )}
      <TextField
        form={form}
        name="time"
        label={t(countsDown ? 'clock.left' : 'clock.played')}
        hint={t('clock.hint')}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
      <SubmitButton form={form} label={t('clock.set')} />
    </Dialog>
  );
}
