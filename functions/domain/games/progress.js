import { forBothSides, otherSide, SIDES } from './game.js';
import { gameTimeOf, isOvertime, periodStart } from './gameClock.js';
import { shootoutOf } from './shootout.js';

export const tally = (plays) => forBothSides((side) => plays.filter((play) => play.side === side).length);

export const leaderOf = (score) => SIDES.find((side) => score[side] > score[otherSide(side)]) ?? null;

/** How the game would end now: `{ score, decidedIn }`. A shootout adds one goal, however many went in. */
function outcomeOf({ rules, goals, shootout }) {
  const score = tally(goals);
  const shootoutWinner = shootout && !leaderOf(score) && leaderOf(shootout.score);
  if (shootoutWinner)
    return { score: { ...score, [shootoutWinner]: score[shootoutWinner] + 1 }, decidedIn: 'SO' };
  const regulation = tally(goals.filter(({ period }) => !isOvertime(rules, period)));
  return { score, decidedIn: leaderOf(score) && !leaderOf(regulation) ? 'OT' : 'regulation' };
}

/**
 * Where the game stands: its period and clock, the shootout, the game time played (`until`),
 * and its `outcome` once it has been played to the end. `marks` are the entries that belong to no team.
 */
export function progressOf({ rules, needsWinner, marks, plays, goals, attempts }) {
  const last = (...kinds) => marks.findLast(({ kind }) => kinds.includes(kind));
  const shootoutStart = last('shootoutStart');
  const shootout = shootoutStart || attempts.length > 0 ? shootoutOf(attempts, rules) : null;
  const outcome = outcomeOf({ rules, goals, shootout });

  // A correction can level a game that needs a winner, which is then not over after all.
  const horn = last('periodEnd', 'shootoutStart', 'gameEnd');
  const end = horn?.kind === 'gameEnd' && (leaderOf(outcome.score) || !needsWinner) ? horn : null;

  const lastBeforeShootout = rules.periodSeconds.length + Math.sign(rules.overtimeSeconds);
  const period = Math.max(
    plays.at(-1)?.period ?? 1,
    (last('periodEnd')?.period ?? 0) + 1,
    shootout ? (shootoutStart?.period ?? lastBeforeShootout) : (horn?.period ?? 1),
  );
  const { clock = '00:00', runningSince = null } =
    marks.findLast((mark) => mark.kind === 'clock' && mark.period === period) ?? {};

  function timePlayed() {
    if (end && outcome.decidedIn === 'OT') return goals.at(-1).time;
    if (shootout) return periodStart(rules, period + 1);
    return Math.max(gameTimeOf(rules, end ?? { period, clock }), plays.at(-1)?.time ?? 0);
  }

  return {
    period,
    clock,
    runningSince: end || shootout ? null : runningSince,
    shootout,
    until: timePlayed(),
    outcome: end && outcome,
  };
}
