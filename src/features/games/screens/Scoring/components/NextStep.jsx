import { isOvertime, nextStepOf, periodLength, secondsToClock } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { stoppingClock, useGameClock } from '@features/games/hooks/useGameClock.js';
import { goalieIdsOf } from '@features/games/utils/players.js';
import { Button } from '@shared/components';
import { askToConfirm } from '@shared/feedback';

const KIND_OF_STEP = {
  endPeriod: 'periodEnd',
  overtime: 'periodEnd',
  shootout: 'shootoutStart',
  finish: 'gameEnd',
};

// No period starts with an empty net, and a forgotten return would cost the goalie every later save.
const returningGoalies = ({ summary, benches }, horn) =>
  Object.values(benches)
    .filter(({ side }) => summary.inNet[side] === null)
    .map((bench) => ({
      kind: 'goalieChange',
      teamId: bench.teamId,
      playerId: goalieIdsOf(summary, bench)[0],
      ...horn,
    }));

/** End the period, go to overtime, start the shootout or finish: whichever the score and the settings call for. */
export function NextStep({ match, record }) {
  const { t } = useTranslation('games');
  const { summary } = match;
  const { rules, period, score, shootout } = summary;
  const horn = { period, clock: secondsToClock(periodLength(rules, period)) };
  const hasRunOut = useGameClock(summary, ({ clock }) => clock === horn.clock);
  const step = nextStepOf(summary);
  if (!step) return null;

  const kind = KIND_OF_STEP[step];
  const isLevel = score.home === score.away && !shootout?.winner;
  const isDue = hasRunOut || Boolean(shootout) || (isOvertime(rules, period) && !isLevel);
  const label = t(step === 'finish' && isLevel ? 'step.finishLevel' : `step.${step}`);

  async function take() {
    const question = { title: t('step.earlyTitle'), text: t('step.earlyText'), confirmLabel: label };
    if (!isDue && !(await askToConfirm(question))) return;
    const returns = kind === 'periodEnd' ? returningGoalies(match, horn) : [];
    record([...stoppingClock(summary), ...returns, { kind, ...horn }]);
  }

  return <Button kind={isDue ? 'primary' : 'quiet'} label={label} onPress={take} />;
}
