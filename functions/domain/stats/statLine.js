import { mapValues, pick, pickBy } from 'es-toolkit/object';
import { isSpotId, otherSide, sideOf } from '../games/index.js';
import { seasonsOfGame } from './statSeasons.js';

const PLAYER_COUNTS = ['goals', 'assists', 'pim', 'shots', 'ppg', 'shg', 'gwg'];
const GOALIE_COUNTS = ['shotsAgainst', 'saves', 'goalsAgainst', 'seconds'];

function recordOf({ score, decidedIn, powerPlays }, side) {
  const other = otherSide(side);
  const hasLost = score[side] < score[other];
  return {
    games: 1,
    wins: Number(score[side] > score[other]),
    losses: Number(hasLost && decidedIn === 'regulation'),
    overtimeLosses: Number(hasLost && decidedIn !== 'regulation'),
    ties: Number(score[side] === score[other]),
    goalsFor: score[side],
    goalsAgainst: score[other],
    powerPlays: powerPlays[side].chances,
    powerPlayGoals: powerPlays[side].goals,
    timesShorthanded: powerPlays[other].chances,
    penaltiesKilled: powerPlays[other].chances - powerPlays[other].goals,
  };
}

/**
 * What one game adds to one team's statistics, by roster spot. A player who is only a number has no line,
 * and the team's `record` waits for the final horn.
 */
export function statLineOf(game, summary, teamId) {
  const own = (lines) => pickBy(lines, (line, playerId) => line.teamId === teamId && isSpotId(playerId));
  const players = mapValues(own(summary.players), (line) => ({ games: 1, ...pick(line, PLAYER_COUNTS) }));
  const goalies = mapValues(own(summary.goalies), (line) => ({
    games: 1,
    ...pick(line, GOALIE_COUNTS),
    shutouts: Number(line.shutout),
  }));
  return {
    gameId: game.id,
    teamId,
    leagueId: game.leagueId,
    start: game.start,
    timeZone: game.timeZone,
    seasonKeys: seasonsOfGame(game).map(({ key }) => key),
    spotIds: Object.keys(players),
    record: summary.state === 'final' ? recordOf(summary, sideOf(game, teamId)) : null,
    players,
    goalies,
  };
}
