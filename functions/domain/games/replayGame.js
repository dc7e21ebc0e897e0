import { goalieLines, playerLines, withShutouts } from './boxScore.js';
import { standingEntries } from './entries.js';
import { forBothSides, gameNeedsWinner, otherSide, SIDES, teamIdOn } from './game.js';
import { DEFAULT_GAME_RULES } from './gameRules.js';
import { runPenaltyBox } from './penaltyBox.js';
import { playsOf, teamEntries } from './plays.js';
import { leaderOf, progressOf, tally } from './progress.js';
import { eventsThrough, sheetsOf, sheetsOfLog } from './sheets.js';

/** Home and away may have been swapped while the score waited on a phone with no signal. */
const enteredScore = (game, { teamId, home, away }) =>
  teamId === game.awayTeamId ? { home: away, away: home } : { home, away };

/** The winner's goal that put them one past the loser's total. A shootout has none. */
function winningGoalOf(goals, outcome) {
  const winner = outcome && outcome.decidedIn !== 'SO' && leaderOf(outcome.score);
  return winner ? goals.filter(({ side }) => side === winner)[outcome.score[otherSide(winner)]] : null;
}

function powerPlaysOf(goals, chances) {
  const scored = tally(goals.filter(({ strength }) => strength === 'powerPlay'));
  return forBothSides((side) => ({ goals: scored[side], chances: Math.max(chances[side], scored[side]) }));
}

function replaySheets(game, sheets, activeSheetId = [...sheets.keys()][0]) {
  const entries = standingEntries(eventsThrough(sheets, activeSheetId));
  const standing = [...entries.values()];
  const start = standing.findLast(({ kind }) => kind === 'gameStart');
  // A friendly's settings can be agreed at the rink. A league's cannot.
  const rules = { ...DEFAULT_GAME_RULES, ...game.rules, ...(!game.leagueId && start?.rules) };
  const needsWinner = gameNeedsWinner({ ...game, rules });

  const plays = playsOf(game, entries, rules);
  const ofKind = (...kinds) => plays.filter(({ kind }) => kinds.includes(kind));
  const [entered, penalties] = [ofKind('goal'), ofKind('penalty')];
  const attempts = teamEntries(game, entries, ['shootoutAttempt']);
  const {
    outcome: played,
    until,
    ...progress
  } = progressOf({ rules, needsWinner, entries: standing, plays, goals: entered, attempts });

  // A score that was entered by itself overrules the plays.
  const result = standing.findLast((entry) => entry.kind === 'result' && (leaderOf(entry) || !needsWinner));
  const outcome = result ? { score: enteredScore(game, result), decidedIn: result.decidedIn } : played;
  const winner = outcome && leaderOf(outcome.score);

  const { calls, chances } = runPenaltyBox({ rules, goals: entered, penalties, until });
  const { goalies, inNet, emptyNetIds } = goalieLines({ plays, until });
  const winningGoal = result ? null : winningGoalOf(entered, played);
  const goals = entered.map((goal) => ({
    ...goal,
    strength: calls.get(goal.id).strength,
    emptyNet: emptyNetIds.has(goal.id),
    winning: goal === winningGoal,
  }));

  const lists = teamEntries(game, entries, ['dressed']);
  const dressed = SIDES.map((side) => lists.findLast((list) => list.side === side)).filter(Boolean);
  const hasBegun = Boolean(start || played) || plays.length > 0;

  return {
    ...progress,
    rules,
    needsWinner,
    state: (outcome && 'final') || (hasBegun ? 'live' : 'scheduled'),
    score: outcome?.score ?? tally(goals),
    decidedIn: outcome?.decidedIn ?? null,
    winnerId: winner ? teamIdOn(game, winner) : null,
    forfeit: result?.forfeit ?? false,
    scoreOnly: Boolean(result) && !hasBegun,
    overruled: Boolean(result) && hasBegun,
    periods: Array.from({ length: hasBegun ? progress.period : 0 }, (_, index) =>
      tally(goals.filter(({ period }) => period === index + 1)),
    ),
    shots: tally(ofKind('shot', 'goal')),
    powerPlays: powerPlaysOf(goals, chances),
    plays,
    goals,
    penalties,
    inNet,
    players: playerLines({ dressed: hasBegun ? dressed : [], plays, goals }),
    goalies: played && !result ? withShutouts(goalies, goals) : goalies,
  };
}

/**
 * Folds a game's events into all that is shown of it. The scorer's phone, spectators and the server do
 * this alike. The events may come twice, in any order, and with malformed ones among them.
 */
export const replayGame = (game) => replaySheets(game, sheetsOf(game.events), game.activeSheetId);

/** `replayGame` for a game document and its log. */
export const replayLog = (game, log) => replaySheets(game, sheetsOfLog(log), log.activeSheetId);

/** What the game document repeats of a summary, so that lists need no log. */
export const scorelineOf = ({ state, score, decidedIn, forfeit, period, periods, shots, powerPlays }) => ({
  state,
  score: state === 'scheduled' ? null : score,
  decidedIn,
  forfeit,
  period: periods.length > 0 ? period : null,
  periodScores: periods,
  shotsHome: shots.home,
  shotsAway: shots.away,
  powerPlays,
});
