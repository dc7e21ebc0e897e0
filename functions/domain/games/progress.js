import { forBothSides, otherSide, SIDES } from './game.js';
import { clockToSeconds, gameTimeOf, isOvertime, periodStart } from './gameClock.js';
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
 * A period's clock as it was last set. While it stands still, a play with a later time moves it on: a scorer
 * may type times and never run it, and the shots that follow a goalie change must come after that change.
 */
function clockOf(entries, period) {
  let shown = { clock: '00:00', runningSince: null };
  for (const { kind, teamId, clock, runningSince = null, period: its } of entries) {
    if (its !== period) continue;
    const isLater = teamId && !shown.runningSince && clockToSeconds(clock) > clockToSeconds(shown.clock);
    if (kind === 'clock' || isLater) shown = { clock, runningSince };
  }
  return shown;
}

/**
 * Where the game stands: its period and clock, the shootout, the game time played (`until`),
 * and its `outcome` once it has been played to the end.
 */
export function progressOf({ rules, needsWinner, entries, plays, goals, attempts }) {
  const last = (...kinds) => entries.findLast(({ kind }) => kinds.includes(kind));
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
  const { clock, runningSince } = clockOf(entries, period);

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
