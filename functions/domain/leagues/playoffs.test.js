import { seriesState } from './bracket.js';
import { draftStage } from './draftStage.js';
import { replaceFixtures } from './fixtureEdits.js';
import { settleSeason } from './settleSeason.js';
import { SEASON_DEFAULTS } from './suggestSeason.js';

const PUBLISHED_AT = '2027-10-01T00:00:00.000Z';

/** Playoffs between one-letter teams, settled again after each step. */
function startPlayoffs(teams, bestOf) {
  const seeds = [...teams];
  const season = {
    ...SEASON_DEFAULTS,
    timeZone: 'UTC',
    lastDay: '2028-06-01',
    withdrawnIds: [],
    stages: [{ type: 'playoffs', bestOf }],
    slots: ['19:00', '21:00'].map((time) => ({ weekday: 2, time, rink: 'Larch' })),
  };
  const fixtures = draftStage(season, 0, seeds, { fromDay: '2027-10-01' });
  const schedule = { stages: [{ seeds, publishedAt: PUBLISHED_AT }], fixtures, results: {}, ended: false };
  const idOfGame = ({ id, homeTeamId, awayTeamId }) => id + homeTeamId + awayTeamId;
  const playoffs = {
    season,
    schedule,
    series: (seriesId) => schedule.stages[0].bracket.find(({ id }) => id === seriesId),
    games: (seriesId) => schedule.fixtures.filter(({ series }) => series.id === seriesId),
    settle: (facts) =>
      Object.assign(schedule, settleSeason({ season, schedule, idOfGame, now: PUBLISHED_AT, ...facts })),
    play(seriesId, winners, facts) {
      [...winners].forEach((winner, index) => {
        const { gameId, homeTeamId } = playoffs.games(seriesId)[index];
        schedule.results[gameId] = { homeGoals: winner === homeTeamId ? 2 : 0, awayGoals: 1 };
      });
      playoffs.settle(facts);
    },
  };
  playoffs.settle();
  return playoffs;
}

const cancelledOf = (games) => games.map(({ cancelled }) => cancelled);

test('a series ends at half its games, rounded up, and later games count for nothing', () => {
  const win = (homeGoals) => ({ homeTeamId: 'A', awayTeamId: 'B', homeGoals, awayGoals: 1 });
  const stateAfter = (goals) =>
    seriesState({ teamAId: 'A', teamBId: 'B', bestOf: 5, results: goals.map(win) });
  expect(stateAfter([2, 0, 2])).toEqual({ winsA: 2, winsB: 1, winnerId: null });
  expect(stateAfter([2, 0, 2, 2, 0])).toEqual({ winsA: 3, winsB: 1, winnerId: 'A' });
});

test('playoffs for 6: seeds 1 and 2 rest, 4 v 5 meets 1, and 3 v 6 meets 2', () => {
  const { series, games, play, schedule } = startPlayoffs('123456', 1);
  const pairOf = (seriesId) => `${series(seriesId).teamAId}${series(seriesId).teamBId ?? ''}`;
  expect(['1-0', '1-1', '1-2', '1-3'].map(pairOf)).toEqual(['1', '45', '2', '36']);
  expect([...games('1-0'), ...games('1-2')]).toEqual([]);

  play('1-1', '5');
  play('1-3', '3');
  expect(['2-0', '2-1'].map(pairOf)).toEqual(['15', '23']);
  play('2-0', '5');
  play('2-1', '2');
  expect(games('3-0')).toMatchObject([{ homeTeamId: '2', awayTeamId: '5' }]);
  play('3-0', '5');
  expect(schedule).toMatchObject({ state: 'finished', championId: '5' });
});

describe('A won a best-of-3 by 2–0, and game 2 is corrected to B', () => {
  let playoffs;
  beforeEach(() => {
    playoffs = startPlayoffs('ACDB', 3);
    playoffs.play('1-0', 'AA');
    playoffs.play('1-1', 'CC');
  });

  test('it is 1–1, game 3 is restored, and A leaves the next round', () => {
    const { series, games, play } = playoffs;
    expect(cancelledOf(games('1-0'))).toEqual([false, false, true]);
    play('1-0', 'AB');
    expect(series('1-0')).toMatchObject({ winsA: 1, winsB: 1, winnerId: null });
    expect(games('1-0')[2]).toMatchObject({ cancelled: false, timeTbd: false });
    expect(series('2-0')).toMatchObject({ teamAId: 'C', teamBId: null, gameIds: [] });
  });

  test('game 3 needs a new time when its own has passed', () => {
    playoffs.play('1-0', 'AB', { now: '2027-10-20T00:00:00.000Z' });
    expect(playoffs.games('1-0').map(({ timeTbd }) => timeTbd)).toEqual([false, false, true]);
  });

  test('game 3 needs a new time when its ice was given away', () => {
    const { schedule, games, play } = playoffs;
    schedule.fixtures = replaceFixtures(schedule.fixtures, {
      ...games('2-0')[0],
      start: games('1-0')[2].start,
    });
    play('1-0', 'AB');
    expect(games('1-0')[2]).toMatchObject({ cancelled: false, timeTbd: true });
  });

  test('once the next round is on the ice, nothing moves until the organizer rules', () => {
    const { series, games, play } = playoffs;
    play('1-0', 'AB', { liveGameIds: [games('2-0')[0].gameId] });
    expect(series('1-0')).toMatchObject({ winsA: 1, winsB: 1, winnerId: 'A', ruling: 'pending' });
    expect(cancelledOf(games('1-0'))).toEqual([false, false, true]);

    play('1-0', 'AA');
    expect(series('1-0')).toMatchObject({ winnerId: 'A', ruling: null });
  });
});

test('a team that leaves the league loses its series', () => {
  const { season, series, games, play, settle } = startPlayoffs('AB', 3);
  play('1-0', 'A');
  season.withdrawnIds = ['A'];
  settle();
  expect(series('1-0').winnerId).toBe('B');
  expect(cancelledOf(games('1-0'))).toEqual([false, true, true]);
});

test('a correction waits for a ruling also when the round between was a walkover', () => {
  const { season, series, play } = startPlayoffs('12345', 1);
  season.withdrawnIds = ['1'];
  play('1-1', '4');
  play('2-1', '2');
  play('3-0', '4');
  play('1-1', '5');
  expect(series('1-1')).toMatchObject({ winnerId: '4', ruling: 'pending' });
});
