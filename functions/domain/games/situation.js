import { forBothSides, otherSide } from './game.js';
import { gameTimeOf, isOvertime } from './gameClock.js';
import { runPenaltyBox } from './penaltyBox.js';

const FULL_STRENGTH = 5;
const FEWEST_SKATERS = 3;

/** Where a penalty would leave fewer than three skaters, the other team adds one instead. */
function skatersOnIce(rules, period, short) {
  const full = isOvertime(rules, period) ? rules.overtimeSkaters : FULL_STRENGTH;
  const added = Math.max(FEWEST_SKATERS - (full - Math.max(short.home, short.away)), 0);
  return forBothSides((side) => full - short[side] + added);
}

const goalsAsEntered = ({ plays }) => plays.filter(({ kind }) => kind === 'goal');

/** The skaters on the ice at a moment, who is in the box, and the seconds until the next one comes out. */
export function situationAt(summary, moment) {
  const { rules, penalties } = summary;
  const until = gameTimeOf(rules, moment);
  const { short, serving, nextChange } = runPenaltyBox({
    rules,
    penalties,
    goals: goalsAsEntered(summary),
    until,
  });
  return { skaters: skatersOnIce(rules, moment.period, short), serving, nextChange };
}

/** What a goal that is being entered or corrected would be: `{ strength, emptyNet, ended }`. */
export function previewGoal(summary, draft) {
  const { rules, penalties, plays } = summary;
  const goal = { ...draft, time: gameTimeOf(rules, draft) };
  const place = plays.findIndex(({ id, time }) => id === goal.id && time === goal.time);
  const earlier =
    place >= 0 ? plays.slice(0, place) : plays.filter(({ id, time }) => id !== goal.id && time <= goal.time);
  const goals = [...goalsAsEntered({ plays: earlier }), goal];
  const lastChange = earlier.findLast(
    ({ kind, side }) => kind === 'goalieChange' && side === otherSide(goal.side),
  );
  return {
    ...runPenaltyBox({ rules, penalties, goals, until: goal.time }).calls.get(goal.id),
    emptyNet: lastChange?.playerId === null,
  };
}

/** What the score and the settings call for: endPeriod, overtime, shootout, finish, or null in mid-shootout. */
export function nextStepOf({ rules, period, score, shootout }) {
  if (period < rules.periodSeconds.length && !shootout) return 'endPeriod';
  if (score.home !== score.away || shootout?.winner) return 'finish';
  if (shootout) return null;

  const repeatsOvertime = rules.shootoutRounds === 0 && !rules.tiesAllowed;
  if (rules.overtimeSeconds > 0 && (repeatsOvertime || !isOvertime(rules, period))) return 'overtime';
  return rules.shootoutRounds > 0 ? 'shootout' : 'finish';
}

/** Whether other settings still have the period that is being played. */
export const hasCurrentPeriod = (rules, { period, rules: current }) =>
  !isOvertime(rules, period) || (isOvertime(current, period) && rules.overtimeSeconds > 0);
