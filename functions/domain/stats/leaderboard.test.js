import { rankLeaderboard } from './leaderboard.js';

const skater = (id, goals, assists, games = 5) => ({ id, line: { games, goals, assists } });
const goalie = (id, saves, goalsAgainst, minutes) => ({
  id,
  line: { shotsAgainst: saves + goalsAgainst, saves, goalsAgainst, seconds: minutes * 60 },
});
const orderOf = (rows, sort) => rankLeaderboard(rows, sort).map(({ id, rank }) => `${rank ?? '-'} ${id}`);

const SKATERS = [
  skater('ana', 1, 4),
  skater('ben', 0, 1),
  skater('cy', 3, 2),
  skater('dee', 6, 1),
  skater('eli', 1, 4, 2),
];
const GOALIES = [
  goalie('busy', 270, 30, 600),
  goalie('relief', 1, 0, 2),
  goalie('sharp', 95, 5, 150),
  goalie('idle', 0, 0, 0),
];

test('equal points share a rank, listed by goals and then by fewer games', () => {
  expect(orderOf(SKATERS, { column: 'points' })).toEqual(['1 dee', '2 cy', '2 eli', '2 ana', '5 ben']);
});

test('reversing keeps each rank', () => {
  expect(orderOf(SKATERS, { column: 'goals', reversed: true })).toEqual([
    '5 ben',
    '3 ana',
    '3 eli',
    '2 cy',
    '1 dee',
  ]);
});

test.each(['savePercentage', 'goalsAgainstAverage'])(
  '%s ranks only goalies with enough minutes',
  (column) => {
    expect(orderOf(GOALIES, { column })).toEqual(['1 sharp', '2 busy', '- relief', '- idle']);
    expect(orderOf(GOALIES, { column, reversed: true })).toEqual(['2 busy', '1 sharp', '- relief', '- idle']);
  },
);

test('a count ranks every goalie', () => {
  expect(orderOf(GOALIES, { column: 'saves' })).toEqual(['1 busy', '2 sharp', '3 relief', '4 idle']);
});
