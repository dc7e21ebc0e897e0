import { uniq } from 'es-toolkit/array';
import { sideOf, SIDES } from './game.js';
import { gameTimeOf } from './gameClock.js';
import { PENALTY_TYPES, SEVERITIES, SEVERITY_MINUTES } from './penaltyCatalog.js';

const TIMED_KINDS = ['shot', 'goal', 'penalty', 'goalieChange'];

function classOf({ severity: given, minutes, penaltyTypeCode }) {
  const severity =
    given ??
    SEVERITIES.find((name) => SEVERITY_MINUTES[name] === minutes) ??
    PENALTY_TYPES.find(({ code }) => code === penaltyTypeCode)?.severity ??
    'minor';
  return { severity, minutes: minutes ?? SEVERITY_MINUTES[severity] };
}

const assistsOf = ({ playerId, assist1Id, assist2Id }) =>
  uniq([assist1Id, assist2Id]).filter((assistId) => assistId && assistId !== playerId);

/** The entries of these kinds that belong to one of the two teams, each with its `id` and `side`. */
export function teamEntries(game, entries, kinds) {
  const found = [];
  entries.forEach((entry, id) => {
    const side = kinds.includes(entry.kind) && sideOf(game, entry.teamId);
    if (side) found.push({ ...entry, id, side });
  });
  return found;
}

/** What happened on the ice, in the order of the game clock, which a late entry does not follow. */
export function playsOf(game, entries, rules) {
  const plays = teamEntries(game, entries, TIMED_KINDS);
  for (const play of plays) {
    play.time = gameTimeOf(rules, play);
    if (play.kind === 'goal') play.assistIds = assistsOf(play);
    if (play.kind === 'penalty') Object.assign(play, classOf(play));
  }
  // A starting goalie who was named late also faced the shots entered before the clock first ran.
  const starters = SIDES.map((side) =>
    plays.find((play) => play.kind === 'goalieChange' && play.side === side && play.time === 0),
  ).filter((play) => play?.playerId);
  return plays.sort(
    (a, b) => a.period - b.period || a.time - b.time || starters.includes(b) - starters.includes(a),
  );
}
