import { isOvertime, nextSteps, periodLength, secondsToClock } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { stoppingClock, useGameClock } from '@features/games/hooks/useGameClock.js';
import { Button, ButtonRow } from '@shared/components';
import { askToConfirm } from '@shared/feedback';

const KIND_OF_STEP = {
  endPeriod: 'periodEnd',
  overtime: 'periodEnd',
  shootout: 'shootoutStart',
  finish: 'gameEnd',
};

/** End the period, go to overtime, start the shootout or finish: whichever the score and the settings allow. */
export function NextStep({ summary, record }) {
  const { t } = useTranslation('games');
  const { rules, period, score, shootout } = summary;
  const horn = { period, clock: secondsToClock(periodLength(rules, period)) };
  const hasRunOut = useGameClock(summary, ({ clock }) => clock === horn.clock);
  const isLevel = score.home === score.away && !shootout?.winner;
  const isDue = hasRunOut || Boolean(shootout) || (isOvertime(rules, period) && !isLevel);

  async function take(step, label) {
    const question = { title: t('step.earlyTitle'), text: t('step.earlyText'), confirmLabel: label };
    if (isDue || (await askToConfirm(question)))
      record([...stoppingClock(summary), { kind: KIND_OF_STEP[step], ...horn }]);
  }

  return (
    <ButtonRow>
      {nextSteps(summary).map((step, index) => {
        const label = t(step === 'finish' && isLevel ? 'step.finishLevel' : `step.${step}`);
        return (
          <Button
            key={step}
            kind={isDue && index === 0 ? 'primary' : 'quiet'}
            label={label}
            onPress={() => take(step, label)}
          />
        );
      })}
    </ButtonRow>
  );
}
