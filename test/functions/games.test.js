import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { GAME_PRESETS, shiftInstant } from '@rinkday/domain';
import {
  addGame,
  play,
  playGame,
  recordEvents,
  runEventTrigger,
  writeEvents,
} from '../../dev/builders/games.js';
import { features } from '../../functions/src/features.js';
import { readSummary } from '../../functions/src/games/index.js';
import { remindToFinish } from '../../functions/src/games/remindToFinish.js';
import { changePeople } from '../../functions/src/people/index.js';
import { castTeam, whoSucceeds } from '../support/cast.js';
import { outcomeOf, startTestServer } from './support/testServer.js';

const server = startTestServer();
const listener = vi.fn();
features.listening = {
  on: { gameResultChanged: (_context, { summary }) => listener(summary.state, summary.score) },
};
afterAll(() => void delete features.listening);

const START = { kind: 'gameStart' };
const leagueId = randomUUID();
let cast;

const newGame = (fields) => addGame(server, { home: cast.team, ...fields });
const stored = (game) => server.read(`games/${game.id}`);
const toldOf = async (game, person) =>
  (await server.notificationsOf(person)).filter(({ refId }) => refId === game.id).map(({ kind }) => kind);

async function sendSheet(game, scorer, lines) {
  const events = await writeEvents(server, game, scorer, lines);
  await runEventTrigger(server, game, events.at(-1));
  return events[0].sheetId;
}

beforeAll(async () => {
  cast = await castTeam(server);
  await changePeople(server.contextFor(), (draft) =>
    draft.set('leagues', { id: leagueId, organizerIds: [cast.stranger.id] }),
  );
});
beforeEach(() => void listener.mockReset());

describe('events reaching the server', () => {
  const script = [
    START,
    play.shots('away', '1 2:00', 3),
    play.goal('home', '2 4:00'),
    play.gameEnd('3 20:00'),
  ];

  test('count once and are announced once, with triggers out of order, at once and twice', async () => {
    const game = await newGame();
    const events = await writeEvents(server, game, cast.coach, script);
    await Promise.all(events.toReversed().map((event) => runEventTrigger(server, game, event)));
    for (const event of events) await runEventTrigger(server, game, event);

    expect(await stored(game)).toMatchObject({
      state: 'final',
      score: { home: 1, away: 0 },
      shotsHome: 1,
      shotsAway: 3,
    });
    expect(listener.mock.calls).toEqual([['final', { home: 1, away: 0 }]]);
  });

  test('are announced again when the trigger is retried after a listener failed', async () => {
    const game = await newGame();
    const horn = (await writeEvents(server, game, cast.coach, script)).at(-1);
    listener.mockRejectedValueOnce(new Error('Down for a moment'));
    await expect(runEventTrigger(server, game, horn)).rejects.toThrow('Down for a moment');
    await runEventTrigger(server, game, horn);
    await runEventTrigger(server, game, horn);
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('announce a finish, a correction and a reopening, and nothing while live', async () => {
    const game = await newGame();
    const goal = (
      await playGame(server, game, cast.coach, { plays: [play.goal('home', '1 1:00')], finish: false })
    ).at(-1);
    const [horn] = await recordEvents(server, game, cast.coach, [play.gameEnd('3 20:00')]);
    await recordEvents(server, game, cast.admin, [
      { ...play.goal('away', '1 1:00'), replaces: goal.clientId },
    ]);
    await recordEvents(server, game, cast.admin, [play.undo(horn)]);
    expect(listener.mock.calls).toEqual([
      ['final', { home: 1, away: 0 }],
      ['final', { home: 0, away: 1 }],
      ['live', { home: 0, away: 1 }],
    ]);
  });

  test('end on the newest result when it changes while listeners are at work', async () => {
    const game = await newGame();
    const heard = [];
    listener.mockImplementation(async (_state, score) => {
      if (listener.mock.calls.length === 1)
        await recordEvents(server, game, cast.admin, [play.goal('home', '3 1:00')]);
      heard.push(score.home);
    });
    await sendSheet(game, cast.coach, script);
    expect(heard).toEqual([2, 1, 2]);
  });

  test('credit nobody from another team, and pass over what is malformed', async () => {
    const { player, stranger, coach, otherTeam } = cast;
    const game = await newGame({ away: otherTeam });
    await playGame(server, game, coach, {
      dressed: { home: [player.spotId, stranger.spotId] },
      plays: [
        { ...play.goal('away', '1 1:00'), clock: 'soon' },
        play.goal('home', '1 2:00', player.spotId, stranger.spotId, 'away#9'),
      ],
    });
    const { players, score } = await readSummary(server.contextFor(), game);
    expect([Object.keys(players), score]).toEqual([[player.spotId], { home: 1, away: 0 }]);
  });

  test('do not bring a cancelled game back', async () => {
    const game = await newGame({ state: 'cancelled' });
    await sendSheet(game, cast.coach, script);
    expect((await stored(game)).state).toBe('cancelled');
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('rival sheets', () => {
  async function scoredTwice(fields) {
    const game = await newGame(fields);
    await sendSheet(game, cast.coach, [START, play.goal('home', '1 1:00')]);
    return { game, sheetId: await sendSheet(game, cast.player, [START, play.goal('away', '1 1:00')]) };
  }

  test('the first counts, both scorers are told, and the home coach can choose the other', async () => {
    const { game, sheetId } = await scoredTwice({ away: cast.otherTeam });
    expect((await stored(game)).score).toEqual({ home: 1, away: 0 });
    expect([await toldOf(game, cast.coach), await toldOf(game, cast.player)]).toEqual([
      ['sheetSetAside'],
      ['sheetSetAside'],
    ]);

    expect(
      await whoSucceeds(cast, (person) => person.call('games.chooseSheet', { gameId: game.id, sheetId })),
    ).toEqual(['coach', 'admin']);
    expect((await stored(game)).score).toEqual({ home: 0, away: 1 });
  });

  test('in a league only the organizer chooses, among the sheets that exist', async () => {
    const { game, sheetId } = await scoredTwice({ leagueId });
    expect(await toldOf(game, cast.stranger)).toEqual(['sheetSetAside']);
    expect(
      await whoSucceeds(cast, (person) => person.call('games.chooseSheet', { gameId: game.id, sheetId })),
    ).toEqual(['stranger']);
    expect(
      await outcomeOf(cast.stranger.call('games.chooseSheet', { gameId: game.id, sheetId: 'other' })),
    ).toBe('refusal.notFound');
  });
});

describe('an organizer', () => {
  const enter = (person, game, fields) =>
    person.call('games.enterResult', {
      gameId: game.id,
      resultId: randomUUID(),
      home: 5,
      away: 0,
      ...fields,
    });
  const lock = (person, game, locked = true) => person.call('games.setLocked', { gameId: game.id, locked });

  test('alone enters a result, and sending an old one again does not bring it back', async () => {
    const game = await newGame({ leagueId });
    const resultId = randomUUID();
    expect(await whoSucceeds(cast, (person) => enter(person, game, { resultId, forfeit: true }))).toEqual([
      'stranger',
    ]);
    expect(await stored(game)).toMatchObject({ state: 'final', forfeit: true, score: { home: 5, away: 0 } });

    await enter(cast.stranger, game, { away: 6, decidedIn: 'SO' });
    await enter(cast.stranger, game, { resultId, forfeit: true });
    expect(await stored(game)).toMatchObject({
      forfeit: false,
      decidedIn: 'SO',
      score: { home: 5, away: 6 },
    });
    expect(await outcomeOf(enter(cast.stranger, game, { away: 5 }))).toBe('games:problem.needsWinner');
  });

  test('loses no announcement when a listener fails, since upkeep repeats it', async () => {
    listener.mockRejectedValueOnce(new Error('Down for a moment'));
    await expect(enter(cast.stranger, await newGame({ leagueId }))).rejects.toThrow('Down for a moment');
    await server.runUpkeep();
    await server.runUpkeep();
    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('alone locks a finished game', async () => {
    const game = await newGame({ leagueId });
    expect(await outcomeOf(lock(cast.stranger, game))).toBe('games:refusal.notFinal');
    await enter(cast.stranger, game);
    expect(await whoSucceeds(cast, (person) => lock(person, game))).toEqual(['stranger']);
    expect(await outcomeOf(enter(cast.stranger, game))).toBe('games:refusal.locked');
    await lock(cast.stranger, game, false);
    expect(await outcomeOf(enter(cast.stranger, game))).toBe('accepted');
  });
});

describe('a coach or admin', () => {
  const name = (person, game, { id }, keepsScore = true) =>
    person.call('games.setScorekeeper', { gameId: game.id, userId: id, keepsScore });

  test('names a member or a guardian as scorekeeper, who is told', async () => {
    const game = await newGame();
    expect(await whoSucceeds(cast, (person) => name(person, game, cast.guardian))).toEqual([
      'coach',
      'admin',
    ]);
    for (const outsider of [cast.external, cast.stranger, cast.child]) {
      expect(await outcomeOf(name(cast.coach, game, outsider))).toBe('games:refusal.notAMember');
    }
    await name(cast.coach, game, cast.player);
    await name(cast.coach, game, cast.player, false);
    expect((await stored(game)).scorekeeperIds).toEqual([cast.guardian.id]);
    expect(await toldOf(game, cast.guardian)).toEqual(['scorekeeperNamed']);
  });

  test('sets the settings of a friendly that has not begun', async () => {
    const set = (person, { id }, rules = GAME_PRESETS.youth) =>
      person.call('games.setRules', { gameId: id, rules });
    const game = await newGame();
    expect(await whoSucceeds(cast, (person) => set(person, game))).toEqual(['coach', 'admin']);
    expect((await stored(game)).rules).toEqual(GAME_PRESETS.youth);
    expect(await outcomeOf(set(cast.coach, game, { ...GAME_PRESETS.youth, tiesAllowed: false }))).toBe(
      'games:problem.noDecider',
    );
    expect(await outcomeOf(set(cast.coach, await newGame({ leagueId })))).toBe('refusal.notAllowed');
    await playGame(server, game, cast.coach, { finish: false });
    expect(await outcomeOf(set(cast.coach, game))).toBe('games:refusal.begun');
  });

  test('can name someone who then downloads their entries, leaves, and is named no more', async () => {
    const { coach, treasurer } = cast;
    const game = await newGame();
    await name(coach, game, treasurer);
    await playGame(server, game, treasurer, { finish: false });
    expect(await features.games.on.personExported(server.contextFor(), { user: treasurer })).toMatchObject({
      scorekeeperOf: [game.id],
      recorded: [{ gameId: game.id, events: [START] }],
    });
    await treasurer.call('accounts.deleteAccount');
    expect(await stored(game)).toMatchObject({ scorekeeperIds: [], state: 'live' });
  });
});

test('the scorer and the organizer hear once of a game that is still live after four hours', async () => {
  async function begunHoursAgo(hours) {
    const game = await newGame({ leagueId, start: shiftInstant(server.clock.now(), { hours: -hours }) });
    await sendSheet(game, cast.coach, [START]);
    return game;
  }
  const [forgotten, playing] = await Promise.all([4, 3].map(begunHoursAgo));
  await remindToFinish(server.contextFor());
  await remindToFinish(server.contextFor());
  for (const person of [cast.coach, cast.stranger])
    expect(await toldOf(forgotten, person)).toEqual(['gameUnfinished']);
  expect(await toldOf(playing, cast.coach)).toEqual([]);
});
