import { GAME, play, replayScript, sheetOf } from '../../../test/support/scriptedGame.js';
import { formatStat } from '../stats/index.js';
import { GAME_PRESETS, gameResultSchema, hasCurrentPeriod, nextStepOf, replayGame } from './index.js';

const GOALIES = [play.goalie('home', '1 0:00', 'aho'), play.goalie('away', '1 0:00', 'doyle')];
const HORN = play.gameEnd('3 20:00');
const REGULATION = [play.periodEnd('1 20:00'), play.periodEnd('2 20:00')];
const OVERTIME = [...REGULATION, play.periodEnd('3 20:00')];

/** 'xo' is a round in which home scores and away misses. */
const attempts = (rounds) =>
  [...rounds.replaceAll(' ', '')].map((mark, index) =>
    play.attempt(index % 2 ? 'away' : 'home', mark === 'x', index % 2 ? 'chen' : 'roy'),
  );

describe('goalies', () => {
  const busyNight = [
    GOALIES,
    play.shots('away', '1 5:00', 27),
    ...['1', '2', '3'].map((period) => play.goal('away', `${period} 9:00`)),
  ];

  test('27 shots and 3 goals are 30 shots and .900, which an empty-net goal leaves alone', () => {
    expect(replayScript(busyNight).shots.away).toBe(30);
    const { goalies, goals, shots } = replayScript([
      ...busyNight,
      play.goalie('home', '3 18:30', null),
      play.goal('away', '3 19:00'),
      HORN,
    ]);
    expect(formatStat('savePercentage', goalies.aho)).toBe('.900');
    expect(goalies.aho).toMatchObject({ shotsAgainst: 30, goalsAgainst: 3, seconds: 3510 });
    expect([shots.away, goals.at(-1).emptyNet]).toEqual([31, true]);
  });

  test('a shot after a goalie change with a typed time is the new goalie’s, though the clock never ran', () => {
    const change = [GOALIES, play.goalie('home', '1 10:00', 'frost')];
    const shot = play.shots('away', `1 ${replayScript(change).clock}`, 1);
    expect(replayScript([...change, shot]).goalies).toMatchObject({ aho: { saves: 0 }, frost: { saves: 1 } });
    expect(replayScript([...change, play.clock('1 9:00')]).clock).toBe('09:00');
  });

  test('a starter who is named late has faced every shot, though the clock never ran', () => {
    const late = [play.shots('away', '1 0:00', 3), play.goalie('home', '1 0:00', 'aho')];
    expect(replayScript(late).goalies.aho.saves).toBe(3);
    const relief = [play.goalie('home', '1 0:00', 'frost'), play.shots('away', '1 0:00', 1)];
    expect(replayScript([...late, ...relief]).goalies).toMatchObject({
      aho: { saves: 3 },
      frost: { saves: 1 },
    });
  });

  test('the scorer’s word on an empty net counts, either way', () => {
    const goal = (emptyNet) => ({ ...play.goal('away', '3 19:00'), emptyNet });
    expect(replayScript([GOALIES, goal(true)]).goalies.aho.goalsAgainst).toBe(0);
    expect(
      replayScript([GOALIES, play.goalie('home', '3 18:00', null), goal(false)]).goalies.aho.goalsAgainst,
    ).toBe(1);
  });

  test.each([
    ['a finished game', [play.goal('home', '1 1:00'), HORN], ['aho']],
    ['a game that is not over', [play.goal('home', '1 1:00')], []],
    ['a shared game', [play.goal('home', '1 1:00'), play.goalie('home', '2 10:00', 'frost'), HORN], []],
    ['0–0 and a shootout', [attempts('xo xo'), HORN], ['aho', 'doyle']],
    [
      'an empty-net goal',
      [play.goalie('home', '3 19:00', null), play.goal('away', '3 19:30'), HORN],
      ['doyle'],
    ],
  ])('shutouts after %s', (_title, lines, ids) => {
    const { goalies } = replayScript([GOALIES, ...lines]);
    expect(Object.keys(goalies).filter((id) => goalies[id].shutout)).toEqual(ids);
  });
});

describe('skaters', () => {
  test('everyone who dressed has a line, with special-teams and winning goals', () => {
    const { players } = replayScript([
      { kind: 'dressed', side: 'home', playerIds: ['roy', 'berg', 'ito'] },
      play.penalty('away', '1 1:00', 'chen'),
      play.goal('home', '1 2:00', 'roy', 'berg'),
      play.penalty('home', '2 1:00', 'berg', 'fighting'),
      play.goal('home', '2 2:00', 'roy'),
      play.goal('away', '2 3:00', 'chen'),
      play.shots('home', '3 1:00', 2, 'roy'),
      HORN,
    ]);
    expect(players.roy).toEqual({
      teamId: 'owls',
      goals: 2,
      assists: 0,
      pim: 0,
      shots: 4,
      ppg: 1,
      shg: 1,
      gwg: 1,
    });
    expect(players).toMatchObject({
      berg: { assists: 1, pim: 5 },
      ito: { goals: 0 },
      chen: { teamId: 'blades', ppg: 1, pim: 2 },
    });
  });

  test('nobody assists their own goal, or one goal twice', () => {
    const { goals } = replayScript([
      play.goal('home', '1 1:00', 'roy', 'roy', 'berg'),
      play.goal('home', '1 2:00', 'roy', 'ito', 'ito'),
    ]);
    expect(goals.map(({ assistIds }) => assistIds)).toEqual([['berg'], ['ito']]);
  });
});

describe('how a game ends', () => {
  const twoAll = ['home', 'away'].flatMap((side) =>
    ['1 5:00', '2 5:00'].map((time) => play.goal(side, time, side === 'home' ? 'roy' : 'chen')),
  );

  test('2–2 and a shootout of 3–1 is 3–2, with two player goals a side', () => {
    expect(replayScript([GOALIES, twoAll, attempts('xx xo xo'), HORN])).toMatchObject({
      score: { home: 3, away: 2 },
      decidedIn: 'SO',
      winnerId: 'owls',
      shots: { home: 2, away: 2 },
      players: { roy: { goals: 2, shots: 2, gwg: 0 }, chen: { goals: 2 } },
      goalies: { doyle: { goalsAgainst: 2, seconds: 3900 } },
    });
  });

  test.each([
    ['xo x', null],
    ['xo xo', 'home'],
    ['ox oo o', 'away'],
    ['xx oo oo x', null],
    ['xx oo oo xo', 'home'],
  ])('a three-round shootout that goes %s is won by %s', (rounds, winner) => {
    expect(replayScript([attempts(rounds)]).shootout.winner).toBe(winner);
  });

  test('an overtime goal stops the goalies’ time', () => {
    const summary = replayScript([GOALIES, OVERTIME, play.goal('away', '4 1:30'), play.gameEnd('4 5:00')]);
    expect(summary).toMatchObject({ decidedIn: 'OT', goalies: { aho: { seconds: 3690 } } });
    expect(summary.periods).toHaveLength(4);
  });

  test('a league game that needs a winner is not over while it is level, but a friendly can be', () => {
    expect(replayScript([HORN], { leagueId: 'league' }).state).toBe('live');
    expect(replayScript([HORN], { leagueId: 'league', rules: GAME_PRESETS.beerLeague }).state).toBe('final');
    expect(replayScript([HORN])).toMatchObject({ state: 'final', winnerId: null });
  });

  test.each([
    ['in the first period', 'standard', [], 'endPeriod'],
    ['with a lead', 'standard', [REGULATION, play.goal('home', '1 1:00')], 'finish'],
    ['when level', 'standard', [REGULATION], 'overtime'],
    ['after overtime', 'standard', [OVERTIME], 'shootout'],
    ['during the shootout', 'standard', [OVERTIME, attempts('xo')], null],
    ['after the shootout', 'standard', [OVERTIME, attempts('xo xo')], 'finish'],
    ['after overtime', 'playoff', [OVERTIME], 'overtime'],
    ['when level', 'beerLeague', [REGULATION], 'finish'],
  ])('the next step %s of a %s game', (_title, preset, lines, step) => {
    for (const leagueId of ['league', null])
      expect(nextStepOf(replayScript(lines, { leagueId, rules: GAME_PRESETS[preset] }))).toBe(step);
  });

  test.each([
    ['runningTime', 'second period', REGULATION.slice(0, 1), true],
    ['runningTime', 'third period', REGULATION, false],
    ['playoff', 'overtime', OVERTIME, true],
    ['beerLeague', 'overtime', OVERTIME, false],
  ])('whether %s settings can be taken up in the %s', (preset, _title, lines, fits) => {
    expect(hasCurrentPeriod(GAME_PRESETS[preset], replayScript(lines))).toBe(fits);
  });

  test('a final score stays with its teams when home and away are swapped', () => {
    const events = sheetOf([{ kind: 'result', teamId: GAME.homeTeamId, home: 5, away: 2 }]);
    const swapped = { homeTeamId: GAME.awayTeamId, awayTeamId: GAME.homeTeamId };
    expect(replayGame({ ...GAME, events }).score).toEqual({ home: 5, away: 2 });
    expect(replayGame({ ...GAME, ...swapped, events }).score).toEqual({ home: 2, away: 5 });
  });

  test('a final score can stand alone, or overrule the plays without earning a shutout', () => {
    const result = { kind: 'result', home: 5, away: 4, decidedIn: 'OT' };
    const outcome = { state: 'final', score: { home: 5, away: 4 }, decidedIn: 'OT' };
    expect(replayGame({ ...GAME, events: sheetOf([result]) })).toMatchObject({
      ...outcome,
      scoreOnly: true,
      periods: [],
    });
    expect(replayScript([GOALIES, play.goal('home', '1 1:00', 'roy'), HORN, result])).toMatchObject({
      ...outcome,
      players: { roy: { goals: 1 } },
      goalies: { aho: { shutout: false } },
    });
    expect(gameResultSchema.safeParse({ home: '5', away: '3', decidedIn: 'SO' }).success).toBe(false);
  });

  test('settings agreed at the rink count in a friendly, and not in a league', () => {
    const events = sheetOf([{ kind: 'gameStart', rules: GAME_PRESETS.youth }]);
    expect(replayGame({ ...GAME, events }).rules).toEqual(GAME_PRESETS.youth);
    expect(replayGame({ ...GAME, events, leagueId: 'league' }).rules).toEqual(GAME_PRESETS.standard);
  });
});
