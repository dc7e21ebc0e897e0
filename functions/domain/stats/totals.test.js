import fc from 'fast-check';
import { newGame } from '../games/index.js';
import { boardsOfCareer, careerYears, linesOfSpot } from './career.js';
import { statLineOf } from './statLine.js';
import { hockeyYearKey, hockeyYearName, seasonsOf } from './statSeasons.js';
import {
  addLiveToTeamTotals,
  addStatLines,
  latestLines,
  NO_TEAM_TOTALS,
  NO_TOTALS,
  totalsByTeam,
} from './totals.js';

const NO_CHANCES = { chances: 0, goals: 0 };

/** The Owls' line of a home game in which Ana scores all their goals. */
function lineOf(id, { home = 1, away = 0, state = 'final', decidedIn = 'regulation', ...fields } = {}) {
  const place = { start: '2027-10-01T20:00:00.000Z', timeZone: 'UTC' };
  const game = newGame({ id, homeTeamId: 'owls', awayTeamId: 'blades', ...place, ...fields });
  const scorer = (teamId, goals) => ({
    teamId,
    goals,
    assists: 0,
    pim: 0,
    shots: goals,
    ppg: 0,
    shg: 0,
    gwg: 0,
  });
  const summary = {
    state,
    decidedIn,
    score: { home, away },
    powerPlays: { home: NO_CHANCES, away: NO_CHANCES },
    players: { ana: scorer('owls', home), 'home#99': scorer('owls', 0), rex: scorer('blades', away) },
    goalies: {},
  };
  return statLineOf(game, summary, 'owls');
}

test('a hockey year turns on 1 September at the rink', () => {
  const start = '2027-09-01T02:00:00.000Z';
  expect(hockeyYearKey({ start, timeZone: 'America/Toronto' })).toBe('2026');
  expect(hockeyYearKey({ start, timeZone: 'Europe/Helsinki' })).toBe('2027');
  expect(hockeyYearName('2099')).toBe('2099–00');
});

test('a stat line holds only the team’s own roster spots', () => {
  expect(lineOf('a').spotIds).toEqual(['ana']);
});

test.each([
  [3, 2, 'SO', 'wins'],
  [2, 3, 'regulation', 'losses'],
  [2, 3, 'OT', 'overtimeLosses'],
  [2, 3, 'SO', 'overtimeLosses'],
  [2, 2, 'regulation', 'ties'],
])('%i–%i in %s counts under %s alone', (home, away, decidedIn, column) => {
  const none = { wins: 0, losses: 0, overtimeLosses: 0, ties: 0 };
  expect(lineOf('a', { home, away, decidedIn }).record).toMatchObject({ ...none, [column]: 1 });
});

test('however many of the games are in the stored totals already, each counts once', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(9), { minLength: 1 }), fc.nat(10), (goals, storedCount) => {
      const lines = goals.map((home, index) => lineOf(`game${index}`, { home }));
      const stored = addStatLines(NO_TOTALS, lines.slice(0, storedCount));
      expect(addStatLines(stored, lines).players.ana).toMatchObject({
        games: goals.length,
        goals: goals.reduce((sum, count) => sum + count),
      });
    }),
    { seed: 5 },
  );
});

describe('a game in progress', () => {
  const past = lineOf('past', { home: 2, start: '2027-03-01T20:00:00.000Z' });
  const live = lineOf('live', { state: 'live', leagueId: 'north', seasonId: 'winter' });

  test('opens its hockey year, and adds to players but not to the record', () => {
    const totals = addLiveToTeamTotals(NO_TEAM_TOTALS, [live]);
    expect(seasonsOf(totals).map(({ name }) => name)).toEqual(['2027–28']);
    expect(totals).toMatchObject({ record: null, players: { ana: { goals: 1 } } });
  });

  test('puts a team on the board of its own stage only', () => {
    expect(totalsByTeam([], [live], 'winter:regular')).toMatchObject([{ teamId: 'owls', gameIds: ['live'] }]);
    expect(totalsByTeam([], [live], 'winter:playoffs')).toEqual([]);
  });

  test('adds to a career until the career names it', () => {
    const career = { id: 'ana', gameIds: ['past'], years: { 2026: linesOfSpot(past, 'ana') } };
    const counted = {
      id: 'ana',
      gameIds: ['live'],
      years: { ...career.years, 2027: linesOfSpot(live, 'ana') },
    };
    for (const stored of [career, counted]) {
      const years = careerYears([stored], [live]);
      expect(years.map(({ key, players }) => `${key}: ${players.goals}`)).toEqual(['2027: 1', '2026: 2']);
    }
  });

  test('is charted once, and last', () => {
    expect(latestLines([live, past, live], 10)).toEqual([past, live]);
  });
});

test.each([
  ['a skater', { games: 9, shots: 0, assists: 0, pim: 0 }, null, ['players']],
  ['a backup goalie', { games: 9, shots: 0, assists: 0, pim: 0 }, { games: 1 }, ['goalies']],
  [
    'a goalie with an assist',
    { games: 9, shots: 0, assists: 1, pim: 0 },
    { games: 3 },
    ['goalies', 'players'],
  ],
  [
    'a skater who went in goal once',
    { games: 9, shots: 14, assists: 0, pim: 0 },
    { games: 1 },
    ['players', 'goalies'],
  ],
])('the profile of %s', (_who, players, goalies, boards) => {
  expect(boardsOfCareer({ players, goalies })).toEqual(boards);
});
