import { chunk, range, sumBy, uniq } from 'es-toolkit';
import { teamsOfFixture } from './fixtureEdits.js';
import { roundRobin, splitIntoGroups } from './roundRobin.js';

const teams = (count) => range(count).map((index) => `t${index}`);

/** "HAHA": where the team plays each of its games. */
const runOf = (teamId, matchdays) =>
  matchdays
    .flat()
    .filter((game) => teamsOfFixture(game).includes(teamId))
    .map(({ homeTeamId }) => (homeTeamId === teamId ? 'H' : 'A'))
    .join('');
const homeGames = (teamId, matchdays) => runOf(teamId, matchdays).replaceAll('A', '').length;

test('5 teams, one round: 10 games, and one bye and 2 home games each', () => {
  const matchdays = roundRobin(teams(5), 1);
  expect(matchdays.flat()).toHaveLength(10);
  for (const teamId of teams(5)) {
    expect(matchdays.filter((games) => runOf(teamId, [games]) === '')).toHaveLength(1);
    expect(homeGames(teamId, matchdays)).toBe(2);
  }
});

test('12 teams, two rounds: 5 or 6 home games a round, and 11 in all', () => {
  const legs = chunk(roundRobin(teams(12), 2), 11);
  for (const teamId of teams(12)) expect(legs.map((leg) => homeGames(teamId, leg)).sort()).toEqual([5, 6]);
});

test.each([...range(2, 15), 63, 64])('%i teams meet once, with the fewest breaks possible', (count) => {
  const matchdays = roundRobin(teams(count), 1);
  const pairs = matchdays.flat().map((game) => teamsOfFixture(game).sort().join());
  const breaks = sumBy(teams(count), (teamId) => runOf(teamId, matchdays).match(/(.)(?=\1)/g)?.length ?? 0);
  const homes = teams(count).map((teamId) => homeGames(teamId, matchdays));

  expect(pairs).toHaveLength((count * (count - 1)) / 2);
  expect(uniq(pairs)).toEqual(pairs);
  expect(breaks).toBe(count % 2 ? 0 : count - 2);
  expect(Math.max(...homes) - Math.min(...homes)).toBeLessThanOrEqual(1);
});

test.each([5, 6, 8, 12])(
  'over three rounds none of %i teams is home or away three times running',
  (count) => {
    for (const teamId of teams(count))
      expect(runOf(teamId, roundRobin(teams(count), 3))).not.toMatch(/HHH|AAA/);
  },
);

test('14 teams in 4 groups are 4, 4, 3 and 3, with the best four apart', () => {
  const groups = splitIntoGroups(teams(14), 4);
  expect(groups.map(({ length }) => length)).toEqual([4, 4, 3, 3]);
  expect(groups.map(([best]) => best).sort()).toEqual(teams(4));
});
