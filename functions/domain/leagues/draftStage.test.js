import { range, sortBy, uniq } from 'es-toolkit';
import { draftStage, fairnessOf } from './draftStage.js';
import {
  findFreeIce,
  findIceClash,
  flipFixture,
  moveFixture,
  swapFixtures,
  teamsOfFixture,
} from './fixtureEdits.js';
import { iceAt } from './iceTime.js';
import { SEASON_DEFAULTS } from './suggestSeason.js';

const teams = (count) => range(count).map((index) => `t${index}`);

/** "2 19:30, 4 21:00 Pine": weekday, time and perhaps a rink. */
const slotsOf = (text) =>
  text.split(', ').map((slot) => {
    const [weekday, time, rink = 'Larch'] = slot.split(' ');
    return { weekday: Number(weekday), time, rink };
  });

const SEASON = {
  ...SEASON_DEFAULTS,
  timeZone: 'America/Toronto',
  firstDay: '2027-11-01',
  lastDay: '2028-10-01',
  stages: [{ type: 'regular', rounds: 1 }],
  slots: slotsOf('2 19:30, 2 21:00, 2 22:30'),
};
const draft = (count, settings, limits) =>
  draftStage({ ...SEASON, ...settings }, 0, teams(count), { fromDay: '2027-11-01', ...limits });
const daysOf = (fixtures) => uniq(fixtures.map(({ day }) => day)).sort();

test.each([
  [5, 1, '2 19:30, 2 21:00, 2 22:30'],
  [6, 2, '2 19:30, 2 21:00, 2 22:30'],
  [7, 2, '2 19:00, 2 20:30, 4 22:30'],
  [8, 1, '1 21:00, 1 22:15, 1 22:15 Pine, 3 21:00, 6 00:30, 7 18:00'],
  [12, 2, '1 21:00, 1 22:15, 3 21:00, 3 22:15, 7 18:00, 7 19:30'],
])('%i teams, %i rounds on %s: no clash, each team in order, late games shared', (count, rounds, slots) => {
  const fixtures = draft(count, { stages: [{ type: 'regular', rounds }], slots: slotsOf(slots) });
  expect(uniq(fixtures.map(({ start, rink }) => start + rink))).toHaveLength(
    (count * (count - 1) * rounds) / 2,
  );
  for (const teamId of teams(count)) {
    const own = fixtures.filter((fixture) => teamsOfFixture(fixture).includes(teamId));
    expect(own.map(({ day }) => day)).toEqual(daysOf(own));
  }
  const late = fairnessOf(teams(count), fixtures, '22:00').map((team) => team.late);
  expect(Math.max(...late) - Math.min(...late)).toBeLessThanOrEqual(1);
});

test('games skip blackout days, and keep their wall-clock time when the clocks change', () => {
  const fixtures = draft(3, { blackoutDays: ['2027-11-09'] });
  expect(fixtures.map(({ start }) => start)).toEqual([
    '2027-11-02T23:30:00.000Z',
    '2027-11-17T00:30:00.000Z',
    '2027-11-24T00:30:00.000Z',
  ]);
});

test('a weekend tournament fits in a day when allowed, with no team on two rinks at once', () => {
  const slots = slotsOf(
    ['09:00', '09:30', '11:00', '11:30', '13:00', '13:30']
      .map((time, index) => `6 ${time} Pad${index % 2}`)
      .join(', '),
  );
  const fixtures = draft(4, { slots, allowTwiceADay: true });
  expect(daysOf(fixtures)).toEqual(['2027-11-06']);
  expect(
    fixtures.filter((fixture) => findIceClash(fixture, fixtures, { ...SEASON, allowTwiceADay: true })),
  ).toEqual([]);
  expect(daysOf(draft(4, { slots }))).toHaveLength(3);
});

test('a window that is too small says how many slots are missing, counting the stages to come', () => {
  const missing = (params) => expect.objectContaining({ reason: 'leagues:refusal.slotsMissing', params });
  expect(() => draft(6, { lastDay: '2027-11-23' })).toThrow(missing({ count: 3, games: 15 }));
  expect(draft(6, { lastDay: '2027-11-30' })).toHaveLength(15);
  const stages = [...SEASON.stages, { type: 'playoffs', teamCount: 2, bestOf: 3 }];
  expect(() => draft(6, { lastDay: '2027-12-07', stages })).toThrow(missing({ count: 2, games: 18 }));
});

test("another season's ice, and the days on which it uses a team, are left alone", () => {
  const booking = (day, homeTeamId) => ({
    ...iceAt({ day, time: '19:30', rink: 'LARCH' }, SEASON.timeZone),
    homeTeamId,
  });
  const bookedElsewhere = [booking('2027-11-02', 't0'), booking('2027-11-09', 'other')];
  const [fixture] = draft(2, {}, { bookedElsewhere });
  expect(fixture).toMatchObject({ day: '2027-11-09', time: '21:00' });
  // A season's fixtures share one document, so none may carry the other season's.
  expect(JSON.stringify(fixture)).not.toContain('LARCH');
});

describe('editing', () => {
  const fixtures = sortBy(draft(4), ['start']);
  const [first, second, nextWeek] = fixtures;
  const move = (day, time, rink = 'Larch') =>
    moveFixture(fixtures, first.id, iceAt({ day, time, rink }, SEASON.timeZone), SEASON);

  test('a game moves to free ice, but not onto a busy rink or a day when its teams play', () => {
    expect(move('2027-11-03', '20:00')[0].start).toBe('2027-11-04T00:00:00.000Z');
    expect(() => move('2027-11-02', '20:30', ' larch')).toThrow('iceTaken');
    expect(() => move('2027-11-09', '10:00')).toThrow('playsThatDay');
  });

  test('free ice is what no game has, on a day when neither team plays another', () => {
    const freeFrom = (now) =>
      findFreeIce(first, fixtures, SEASON, now).map(({ day, time }) => `${day} ${time}`);
    expect(freeFrom('2027-10-01T00:00:00.000Z').slice(0, 2)).toEqual([
      '2027-11-02 22:30',
      '2027-11-23 19:30',
    ]);
    expect(freeFrom('2027-11-24T01:00:00.000Z')[0]).toBe('2027-11-23 21:00');
    expect(freeFrom('2028-10-01T00:00:00.000Z')).toEqual([]);
  });

  test('two games swap their ice, unless a team would then play twice', () => {
    expect(swapFixtures(fixtures, [first.id, second.id], SEASON).slice(0, 2)).toMatchObject([
      { time: '21:00' },
      { time: '19:30' },
    ]);
    expect(() => swapFixtures(fixtures, [first.id, nextWeek.id], SEASON)).toThrow('playsThatDay');
  });

  test('a flip turns home and away round', () => {
    expect(teamsOfFixture(flipFixture(fixtures, first.id)[0])).toEqual(teamsOfFixture(first).reverse());
  });

  test('a final cannot move ahead of its semi-finals', () => {
    const playoffs = draft(4, { stages: [{ type: 'playoffs', bestOf: 1 }] });
    const ice = iceAt({ day: '2027-11-01', time: '20:00', rink: 'Pine' }, SEASON.timeZone);
    expect(() => moveFixture(playoffs, playoffs.at(-1).id, ice, SEASON)).toThrow('roundsOutOfOrder');
  });
});
