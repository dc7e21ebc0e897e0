import { seedStage } from './seeding.js';
import { computeStandings } from './standings.js';

/** "A 3-2 B OT, …" */
const resultsOf = (text) =>
  text.split(', ').map((line) => {
    const [homeTeamId, score, awayTeamId, decidedIn = 'regulation'] = line.split(' ');
    const [homeGoals, awayGoals] = score.split('-').map(Number);
    return { homeTeamId, awayTeamId, homeGoals, awayGoals, decidedIn };
  });

const tableOf = (teams, text, options) =>
  computeStandings({ pointSystem: '2-1-0', teamIds: [...teams], results: resultsOf(text), ...options });
const orderOf = (rows) => rows.map(({ teamId }) => teamId).join('');

const playoffsFor = (teamCount, withdrawnIds = []) => ({
  pointSystem: '2-1-0',
  withdrawnIds,
  stages: [{ type: 'regular' }, { type: 'playoffs', teamCount }],
});

test.each([
  ['3-2-1-0', 'A 3-1 B', [3, 0]],
  ['3-2-1-0', 'A 3-2 B SO', [2, 1]],
  ['2-1-0', 'A 3-2 B OT', [2, 0]],
  ['2-1-0', 'A 2-2 B', [1, 1]],
  ['3-1-0', 'A 3-2 B SO', [3, 0]],
  ['3-1-0', 'A 2-2 B OT', [1, 1]],
])('under %s, %s gives %j points', (pointSystem, result, points) => {
  expect(tableOf('AB', result, { pointSystem }).map((row) => row.points)).toEqual(points);
});

test('level on points and wins: the better difference by default, the winner of their game with head-to-head', () => {
  const results = 'A 2-1 B, B 9-0 C';
  expect(tableOf('ABC', results)).toMatchObject([
    { teamId: 'B' },
    { teamId: 'A', splitBy: 'difference' },
    { splitBy: null },
  ]);
  expect(tableOf('ABC', results, { tieBreak: 'headToHead' })).toMatchObject([
    { teamId: 'A', splitBy: null },
    { teamId: 'B', splitBy: 'mutualPoints' },
    { teamId: 'C' },
  ]);
});

test('under 3-2-1-0 only regulation wins break a tie', () => {
  const [first, second] = tableOf('ABC', 'A 5-4 C OT, C 5-4 A SO, B 1-0 D, D 9-0 B', {
    pointSystem: '3-2-1-0',
  });
  expect([first.teamId, first.points, second.points, second.splitBy]).toEqual(['B', 3, 3, 'wins']);
});

test('head-to-head looks again at the two that three level teams leave', () => {
  const rows = tableOf('BAC', 'A 3-2 B, B 1-0 C, C 1-0 A', { tieBreak: 'headToHead' });
  expect(rows).toMatchObject([
    { teamId: 'A' },
    { teamId: 'B', splitBy: 'mutualPoints' },
    { teamId: 'C', splitBy: 'mutualGoalsFor' },
  ]);
});

test('the middle two of four, equal on everything, rank 1, 2, 2, 4, and seeding asks the organizer', () => {
  const rows = tableOf('ABCD', 'A 2-0 B, A 2-0 C, B 1-1 C, B 2-0 D, C 2-0 D, A 2-0 D');
  expect(rows.map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
  expect(() => seedStage(playoffsFor(4), 1, [{ rows }])).toThrow('seedingTie');
  expect(seedStage(playoffsFor(4), 1, [{ rows }], [...'DCBA']).join('')).toBe('ACBD');
  expect(seedStage(playoffsFor(2), 1, [{ rows }], [...'CB']).join('')).toBe('AC');
  expect(seedStage(playoffsFor(3, ['B']), 1, [{ rows }]).join('')).toBe('ACD');
});

test('from groups, winners are seeded first, and nobody meets their own group at once', () => {
  const tables = [
    { rows: tableOf('ABC', 'A 9-0 B, A 9-0 C, B 1-0 C') },
    { rows: tableOf('XYZ', 'X 1-0 Y, X 1-0 Z, Y 5-0 Z') },
  ];
  expect(tables.map(({ rows }) => orderOf(rows))).toEqual(['ABC', 'XYZ']);
  expect(seedStage(playoffsFor(4), 1, tables).join('')).toBe('AXBY');
  expect(seedStage(playoffsFor(3), 1, tables).join('')).toBe('AXY');
});

test('a row carries its breakdown', () => {
  const powerPlays = { home: { goals: 1, chances: 3 }, away: { goals: 0, chances: 2 } };
  const results = resultsOf('A 0-1 B, A 1-1 B, B 2-1 A OT, A 4-0 B, B 0-1 A SO, A 2-0 B').map((result) => ({
    ...result,
    powerPlays,
  }));
  expect(computeStandings({ pointSystem: '2-1-0', teamIds: ['A', 'B'], results })[0]).toMatchObject({
    teamId: 'A',
    home: { gp: 4, w: 2, t: 1, l: 1, points: 5 },
    away: { gp: 2, otw: 1, otl: 1, points: 2 },
    lastFive: ['t', 'otl', 'w', 'otw', 'w'],
    streak: { kind: 'w', count: 3 },
    powerPlay: { goals: 4, chances: 16 },
    penaltyKill: { goals: 2, chances: 14 },
  });
});
