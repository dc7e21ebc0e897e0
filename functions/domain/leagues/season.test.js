import { range } from 'es-toolkit';
import { parseOrRefuse } from '../common/index.js';
import { GAME_PRESETS } from '../games/index.js';
import { blackoutSchema, blackoutsOf, daysOfBlackout } from './scheduleInput.js';
import { rulesOfStage, seasonSchema } from './season.js';
import { seedStage } from './seeding.js';
import { suggestNextSeason, suggestSeason } from './suggestSeason.js';

const teams = (count) => range(count).map((index) => `t${index}`);
const league = { teams: Object.fromEntries(teams(6).map((id) => [id, { name: id, status: 'joined' }])) };
const slot = { weekday: 7, time: '23:30', rink: 'Larch' };
const SEASON = { ...suggestSeason(league, '2027-09-01'), seasonId: 's', leagueId: 'l', slots: [slot] };

test('the suggested season needs only its ice', () => {
  expect(parseOrRefuse(seasonSchema, SEASON)).toMatchObject({ name: '2027–28', firstDay: '2027-09-08' });
});

test.each([
  [{ teamIds: teams(65) }, 'teamIds', 'problem.tooMany'],
  [{ teamIds: ['t0', 't0'] }, 'teamIds', 'problem.tooFew'],
  [{ teamIds: teams(46), stages: [{ type: 'regular' }] }, 'stages', 'leagues:problem.tooManyGames'],
  [
    { stages: [{ type: 'playoffs' }, { type: 'regular' }] },
    'stages.0.type',
    'leagues:problem.playoffsNotLast',
  ],
  [{ stages: [{ type: 'groups', groupCount: '4' }] }, 'stages.0.groupCount', 'leagues:problem.tooManyGroups'],
  [{ stages: [{ type: 'groups', groupCount: 0 }] }, 'stages.0.groupCount', 'problem.wholeNumber'],
  [
    { stages: [{ type: 'regular' }, { type: 'playoffs', teamCount: 8 }] },
    'stages.1.teamCount',
    'leagues:problem.tooFewTeams',
  ],
  [{ lastDay: '2027-09-07' }, 'lastDay', 'leagues:problem.endsBeforeStart'],
  [{ lastDay: '2127-09-07' }, 'lastDay', 'leagues:problem.windowTooLong'],
  [{ slots: [] }, 'slots', 'leagues:problem.noSlots'],
  [{ slots: [slot, { weekday: 1, time: '00:15', rink: 'larch' }] }, 'slots', 'leagues:problem.slotsOverlap'],
])('bad settings are refused at their field (%#)', (settings, field, reason) => {
  expect(() => parseOrRefuse(seasonSchema, { ...SEASON, ...settings })).toThrow(
    expect.objectContaining({ field, reason }),
  );
});

test('64 teams fit when groups keep the games under the limit', () => {
  const stages = [
    { type: 'groups', groupCount: 4 },
    { type: 'playoffs', bestOf: 7 },
  ];
  expect(seasonSchema.safeParse({ ...SEASON, teamIds: teams(64), stages }).success).toBe(true);
});

test('the next season keeps the ice and the weekdays, and drops leavers and days off', () => {
  const previous = { ...SEASON, teamIds: ['t0', 'gone', 't1'], blackoutDays: ['2027-12-26'] };
  expect(suggestNextSeason(league, previous, '2028-05-01')).toMatchObject({
    name: '2028–29',
    firstDay: '2028-09-06',
    teamIds: ['t0', 't1'],
    slots: [slot],
    blackoutDays: [],
  });
});

test.each([
  ['2-1-0', 'regular', true],
  ['2-1-0', 'playoffs', false],
  ['3-2-1-0', 'regular', false],
])('under %s a %s game may end tied: %s', (pointSystem, type, tiesAllowed) => {
  expect(rulesOfStage({ pointSystem, rules: GAME_PRESETS.beerLeague }, { type })).toMatchObject({
    tiesAllowed,
  });
});

test('days off are one day or a run of them', () => {
  const daysOf = (input) => daysOfBlackout(parseOrRefuse(blackoutSchema, input));
  expect(daysOf({ from: '2027-12-31' })).toEqual(['2027-12-31']);
  expect(daysOf({ from: '2027-12-31', until: '2028-01-01' })).toEqual(['2027-12-31', '2028-01-01']);
  expect(() => daysOf({ from: '2027-12-31', until: '2027-12-30' })).toThrow('endsBeforeStart');
});

test('days off that follow one another are one run', () => {
  expect(blackoutsOf(['2027-11-11', '2027-12-30', '2027-12-31', '2028-01-01'])).toEqual([
    { from: '2027-11-11', until: '2027-11-11' },
    { from: '2027-12-30', until: '2028-01-01' },
  ]);
});

test("the organizer's order decides the groups of a first stage", () => {
  const season = { ...SEASON, withdrawnIds: [], stages: [{ type: 'groups', groupCount: 2 }] };
  const order = teams(6).reverse();
  expect([seedStage(season, 0), seedStage(season, 0, undefined, order)]).toEqual([teams(6), order]);
});
