import { randomUUID } from 'node:crypto';
import { attendeeIds, formOfEvent, NAMED_OPPONENT_ID, originIdOf } from '@rinkday/domain';
import { range, sortBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { answerEvent, eventForm, scheduleFriendly, scheduleWeekly } from '../../dev/builders/events.js';
import { play, playGame } from '../../dev/builders/games.js';
import { foundTeam } from '../../dev/builders/teams.js';
import { changeEvents, stageEvents } from '../../functions/src/events/index.js';
import { whoSucceeds } from '../support/cast.js';
import { DAY, startEventServer } from './support/eventServer.js';
import { outcomeOf } from './support/testServer.js';

const { server, cast, schedule, reread, newsOf, whoHeard } = startEventServer();

const tuesdaysUntil = (until) => scheduleWeekly(server, cast.team, { day: DAY, weekdays: [2], until });
const edit = (event, changes, person = cast.coach) =>
  person.call('events.update', { ...formOfEvent(event), ...changes });
const rereadAll = (events) => Promise.all(events.map(reread));
const gameOf = (event) => server.read(`games/${event.gameId}`);

test.each([
  [
    'create',
    (_event, person) =>
      eventForm(cast.team, { day: DAY, startTime: person === cast.coach ? '18:00' : '19:00' }),
  ],
  ['update', formOfEvent],
  ['cancel', ({ id }) => ({ eventId: id })],
  ['restore', ({ id }) => ({ eventId: id })],
  ['hide', ({ id }) => ({ eventId: id })],
  ['findOpponents', ({ teamId }) => ({ teamId, text: 'rusty' })],
  ['answerRequest', ({ id, teamId }) => ({ teamId, requestId: id, accept: false })],
])('only coaches and admins may %s', async (action, inputFor) => {
  const event = await schedule();
  expect(
    await whoSucceeds(cast, (person) => person.call(`events.${action}`, inputFor(event, person))),
  ).toEqual(['coach', 'admin']);
});

test("naming one's own team does not open another's event", async () => {
  const attempt = edit(await schedule(), { teamId: cast.otherTeam.id }, cast.stranger);
  expect(await outcomeOf(attempt)).toBe('refusal.notAllowed');
});

test('a form that is sent twice makes one event, and members hear of it once', async () => {
  const eventId = randomUUID();
  const [event, again] = await Promise.all([schedule({ eventId }), schedule({ eventId })]);
  expect(again).toEqual(event);
  expect(await whoHeard(event, 'eventCreated')).toEqual([
    'player',
    'guardian',
    'captain',
    'coach',
    'treasurer',
  ]);
});

describe('a series', () => {
  test('six practices, the fifth moved, cancelled from the third on: the first two keep their sign-ups', async () => {
    const six = await tuesdaysUntil('2027-11-09');
    for (const event of six) await answerEvent(event, cast.player, 'in');
    await answerEvent(six[5], cast.child, 'in', { by: cast.guardian });
    await answerEvent(six[3], cast.captain, 'out');
    await edit(six[4], { day: '2027-10-13' });
    await cast.coach.call('events.cancel', { eventId: six[2].id, scope: 'following' });

    const after = await rereadAll(six);
    expect(after.map(({ status }) => status)).toEqual([
      ...Array(2).fill('scheduled'),
      ...Array(4).fill('cancelled'),
    ]);
    expect(after.slice(0, 2).map(attendeeIds)).toEqual([[cast.player.spotId], [cast.player.spotId]]);
    expect(await whoHeard(six[4], 'eventCancelled')).toEqual(['player', 'guardian']);
    expect(await server.mailTo(cast.guardian.email)).toContainEqual(
      expect.objectContaining({
        subject: 'Ice Owls: 4 events are cancelled, the first on Wed 13 Oct at 21:00',
      }),
    );
  });

  test('"this and following" splits it, keeps sign-ups, and is one notification for 30 events', async () => {
    const series = await tuesdaysUntil('2028-05-09');
    await answerEvent(series[31], cast.player, 'in');
    const change = { startTime: '20:00', endTime: '21:15', scope: 'following' };
    await edit(series[2], change);
    await edit(series[2], change);

    const after = await rereadAll(series);
    expect(after.slice(0, 2)).toEqual(series.slice(0, 2));
    expect(after.slice(2).map((event) => formOfEvent(event).startTime)).toEqual(Array(30).fill('20:00'));
    expect(await server.readAll('events', 'recurrenceId', after[2].recurrenceId)).toHaveLength(30);
    expect(attendeeIds(after[31])).toEqual([cast.player.spotId]);
    const heard = await server.notificationsOf(cast.player);
    expect(
      heard.filter(({ kind, refId }) => kind === 'eventMoved' && series.some(({ id }) => id === refId)),
    ).toMatchObject([
      {
        text: 'Ice Owls: 30 events have changed. The first is now on Tue 19 Oct at 20:00, Larch Arena',
        link: '/calendar',
      },
    ]);
  });

  const daysOfSeries = async (event) => {
    const series = await server.readAll('events', 'recurrenceId', (await reread(event)).recurrenceId);
    const shown = sortBy(series, ['occurrence']).filter(({ hidden }) => !hidden);
    return shown.map((one) => formOfEvent(one).day.slice(5));
  };

  test('moves to Thursdays and grows, with its sign-ups and only once', async () => {
    const series = await tuesdaysUntil('2027-10-19');
    await answerEvent(series[2], cast.player, 'in');
    const change = { weekdays: [4], until: '2027-11-11', capacity: 12, scope: 'following', editId: 'once' };
    await edit(series[1], change);
    await edit(series[1], change);

    const after = await rereadAll(series);
    expect(after[0]).toEqual(series[0]);
    expect(after.map(originIdOf)).toEqual(Array(3).fill(series[0].recurrenceId));
    expect(await daysOfSeries(series[1])).toEqual(['10-14', '10-21', '10-28', '11-04', '11-11']);
    expect(await server.readAll('events', 'recurrenceId', after[1].recurrenceId)).toContainEqual(
      expect.objectContaining({ start: '2027-11-12T02:00:00.000Z', rink: 'Larch Arena', capacity: 12 }),
    );
    expect(attendeeIds(after[2])).toEqual([cast.player.spotId]);
    expect(await whoHeard(series[1], 'eventMoved')).toContain('player');
  });

  test('ends earlier, which those who were in are told, and can be made as long again', async () => {
    const series = await tuesdaysUntil('2027-10-26');
    await answerEvent(series[3], cast.player, 'in');
    await answerEvent(series[0], cast.captain, 'in');
    await edit(series[0], { until: '2027-10-12', scope: 'following' });
    for (const action of ['cancel', 'restore'])
      await cast.coach.call(`events.${action}`, { eventId: series[1].id, scope: 'following' });
    expect(await daysOfSeries(series[0])).toEqual(['10-05', '10-12']);
    expect(await whoHeard(series[2], 'eventCancelled')).toEqual(['player']);

    await edit(series[0], { until: '2027-10-26', scope: 'following' });
    expect(await daysOfSeries(series[0])).toEqual(['10-05', '10-12', '10-19', '10-26']);
    expect(await reread(series[3])).toMatchObject({ status: 'scheduled', hidden: false });
  });

  test('can grow from a single game, each with a game of its own', async () => {
    const event = await schedule({ type: 'friendly', opponentName: 'Pond Herons' });
    await edit(event, { until: '2027-10-19', scope: 'following' });
    const series = await server.readAll('events', 'recurrenceId', (await reread(event)).recurrenceId);
    expect(series).toHaveLength(3);
    for (const one of series) expect((await gameOf(one)).start).toBe(one.start);
  });

  test.each([
    [{ until: '2027-10-04' }, 'events:problem.noOccurrence'],
    [{ until: '2028-10-03' }, 'events:problem.tooManyOccurrences'],
    [{ weekdays: [] }, 'events:problem.noWeekday'],
  ])('is not changed to %j', async (change, reason) => {
    const [first] = await tuesdaysUntil('2027-10-12');
    expect(await outcomeOf(edit(first, { ...change, scope: 'following' }))).toBe(reason);
  });

  test('has only its cancelled events taken out of the calendar, until they are restored', async () => {
    const series = await tuesdaysUntil('2027-10-12');
    const act = (action, scope) => cast.coach.call(`events.${action}`, { eventId: series[0].id, scope });
    await act('cancel', 'one');
    await act('hide', 'following');
    expect(await daysOfSeries(series[0])).toEqual(['10-12']);
    await act('restore', 'one');
    expect(await daysOfSeries(series[0])).toEqual(['10-05', '10-12']);
  });

  test('of 53 events, or of none, is refused', async () => {
    await expect(tuesdaysUntil('2028-10-03')).rejects.toMatchObject({
      field: 'until',
      params: { limit: 52, lastDay: '26 Sep 2028' },
    });
    expect(await outcomeOf(tuesdaysUntil('2027-10-04'))).toBe('events:problem.noOccurrence');
  });
});

describe('a second event of a type at one start', () => {
  const DOUBLE = 'events:refusal.double';

  test('can be made on purpose, for two groups on the ice at once', async () => {
    await schedule({ title: 'Skaters' });
    await edit(await schedule({ title: 'Goalies' }), { capacity: 4 });
    expect(await server.readAll('events', 'teamId', cast.team.id)).toHaveLength(2);
  });

  test('does not come of extending a series over a part that was split off with no link', async () => {
    const series = await tuesdaysUntil('2027-10-19');
    await edit(series[2], { rink: 'Millpond', scope: 'following' });
    await server.db.doc(`events/${series[2].id}`).update({ originId: FieldValue.delete() });
    await expect(edit(series[0], { until: '2027-10-26', scope: 'following' })).rejects.toMatchObject({
      reason: DOUBLE,
      params: { when: 'Tue 19 Oct at 21:00' },
    });
    expect(await server.readAll('events', 'teamId', cast.team.id)).toHaveLength(3);
  });

  test('is not seen in a series that moves by a week', async () => {
    const series = await tuesdaysUntil('2027-10-12');
    await edit(series[0], { day: '2027-10-12', scope: 'following' });
    expect((await rereadAll(series)).map((event) => formOfEvent(event).day)).toEqual([
      '2027-10-12',
      '2027-10-19',
    ]);
  });
});

describe('a game against a name', () => {
  const scheduleGame = () => schedule({ type: 'game', opponentName: 'Pond Herons' });

  test('follows its event through a move, a cancellation and back', async () => {
    const event = await scheduleGame();
    await edit(event, { isHome: false, startTime: '20:00', rink: 'Millpond' });
    await cast.coach.call('events.cancel', { eventId: event.id });
    expect(await gameOf(event)).toMatchObject({
      homeTeamId: NAMED_OPPONENT_ID,
      awayTeamId: cast.team.id,
      opponentName: 'Pond Herons',
      start: '2027-10-06T00:00:00.000Z',
      rink: 'Millpond',
      state: 'cancelled',
    });
    await cast.coach.call('events.restore', { eventId: event.id });
    expect((await gameOf(event)).state).toBe('scheduled');
    expect(await outcomeOf(edit(event, { type: 'practice' }))).toBe('events:refusal.typeFixed');
  });

  test('once played shows its score, keeps its sides and cannot be cancelled', async () => {
    const event = await scheduleGame();
    await playGame(server, { id: event.gameId }, cast.coach, { plays: [play.goal('away', '1 05:00')] });

    expect((await reread(event)).result).toEqual({ goalsFor: 0, goalsAgainst: 1 });
    expect(await outcomeOf(edit(event, { isHome: false }))).toBe('events:refusal.gameStarted');
    expect(await outcomeOf(cast.coach.call('events.cancel', { eventId: event.id }))).toBe(
      'events:refusal.gameStarted',
    );
  });
});

test.each([
  [{ day: '2027-10-06' }, 'practice has moved from Tue 5 Oct to Wed 6 Oct at 21:00, Larch Arena'],
  [{ rink: 'Fox Den', title: 'Skills' }, '“Skills” on Tue 5 Oct is now 21:00–22:15, Fox Den'],
  [{ type: 'camp', endDay: '2027-10-08' }, 'the camp has changed. It is on Tue 5 Oct at 21:00, Larch Arena'],
])('the news of %o says what changed', async (changes, text) => {
  const event = await schedule();
  await edit(event, changes);
  expect((await newsOf(event, 'eventMoved'))[0].text).toBe(`Ice Owls: ${text}`);
});

test('a time stays to be decided on another day, and once decided the event does not last all day', async () => {
  const event = await schedule({ startTime: '12:00' });
  await changeEvents(server.contextFor(), { edit: [{ event, timeTbd: true }] });
  await edit(await reread(event), { day: '2027-10-06' });
  const moved = await reread(event);
  expect(moved.timeTbd).toBe(true);
  expect(formOfEvent(moved)).toMatchObject({ day: '2027-10-06', startTime: '12:00', endTime: '13:00' });

  await edit(moved, { startTime: '21:00', endTime: '22:00' });
  expect(await reread(event)).toMatchObject({ timeTbd: false, end: '2027-10-07T02:00:00.000Z' });
});

describe('a friendly against a team in the app', () => {
  const newOpponent = async (name = 'Pond Herons') => foundTeam(cast.stranger, { name });
  const answer = (team, event, accept) =>
    team.admin.call('events.answerRequest', { teamId: team.id, requestId: event.id, accept });

  test('finds that team however its name is typed, but not an archived one or its own', async () => {
    const [, archived] = [await newOpponent('Les Étoiles du Nord'), await newOpponent('Étoiles 1990')];
    await cast.stranger.call('teams.setArchived', { teamId: archived.id, archived: true });
    const find = (text) => cast.coach.call('events.findOpponents', { teamId: cast.team.id, text });
    for (const text of ['etoi', ' LES  étoiles ', 'nord'])
      expect(await find(text)).toMatchObject([{ name: 'Les Étoiles du Nord' }]);
    expect(await find('ice owls')).toEqual([]);
  });

  test('finds it among any number of namesakes that leagues added and nobody runs', async () => {
    const { id } = await newOpponent('Crowded Kings');
    const { searchTerms } = await server.read(`teams/${id}`);
    const namesakes = range(9).map((index) => server.db.doc(`teams/-namesake-${index}`));
    await Promise.all(namesakes.map((ref) => ref.set({ searchTerms, archived: false, createdBy: null })));
    const found = await cast.coach.call('events.findOpponents', { teamId: cast.team.id, text: 'crowded' });
    expect(found).toMatchObject([{ id }]);
  });

  test('follows its name while the request is open', async () => {
    const guest = await newOpponent();
    const event = await schedule({ type: 'friendly', opponentTeamId: guest.id });
    await guest.admin.call('teams.update', { ...guest, teamId: guest.id, name: 'Lake Herons' });
    expect(await reread(event)).toMatchObject({ opponentName: 'Lake Herons', revision: 1 });
  });

  test('reaches its calendar only once it accepts', async () => {
    const guest = await newOpponent();
    const event = await schedule({ type: 'friendly', opponentTeamId: guest.id, note: 'Ours alone' });
    expect(await server.readAll('events', 'teamId', guest.id)).toEqual([]);
    expect((await gameOf(event)).teamIds).toEqual([cast.team.id]);
    expect(await whoHeard(event, 'gameRequested')).toEqual(['stranger']);
    expect(await outcomeOf(answer(cast.team, event, true))).toBe('events:refusal.requestClosed');

    await answer(guest, event, true);
    await answer(guest, event, true);
    expect(await server.readAll('events', 'teamId', guest.id)).toMatchObject([
      { gameId: event.gameId, start: event.start, opponentName: 'Ice Owls', isHome: false, note: null },
    ]);
    expect(await gameOf(event)).toMatchObject({ teamIds: [cast.team.id, guest.id], opponentName: null });
    expect(await whoHeard(event, 'gameAccepted')).toEqual(['coach', 'admin']);
    expect(await server.read(`gameRequests/${event.id}`)).toBeNull();
  });

  test('cannot be accepted once it is declined or withdrawn', async () => {
    const guest = await newOpponent();
    const invite = (startTime) => schedule({ type: 'friendly', opponentTeamId: guest.id, startTime });
    const [declined, withdrawn] = [await invite('19:00'), await invite('21:00')];
    await answer(guest, declined, false);
    await cast.coach.call('events.cancel', { eventId: withdrawn.id });

    expect(await whoHeard(declined, 'gameDeclined')).toEqual(['coach', 'admin']);
    for (const event of [declined, withdrawn])
      expect(await outcomeOf(answer(guest, event, true))).toBe('events:refusal.requestClosed');
  });

  test('is moved, renamed and cancelled for both teams', async () => {
    const guest = await newOpponent();
    const { hostEvent, guestEvent } = await scheduleFriendly(server, cast.team, guest, { day: DAY });
    await edit(guestEvent, { day: '2027-10-06', capacity: 12 }, guest.admin);
    await guest.admin.call('teams.update', { ...guest, teamId: guest.id, name: 'Lake Herons' });
    await guest.admin.call('events.cancel', { eventId: guestEvent.id });

    const moved = { start: '2027-10-07T01:00:00.000Z' };
    expect(await reread(hostEvent)).toMatchObject({ ...moved, status: 'cancelled', capacity: null });
    expect(await gameOf(hostEvent)).toMatchObject({ ...moved, state: 'cancelled', homeTeamId: cast.team.id });
    expect(await whoHeard(hostEvent, 'eventCancelled')).toEqual(['coach', 'admin']);
    const [{ text }] = await newsOf(hostEvent, 'eventCancelled');
    expect(text).toBe('Ice Owls: the game against Lake Herons on Wed 6 Oct at 21:00 is cancelled');
  });
});

describe('scheduling by another feature', () => {
  const leagueGame = () => ({
    id: randomUUID(),
    teamId: cast.team.id,
    type: 'game',
    start: '2027-10-06T01:00:00.000Z',
    end: '2027-10-06T02:00:00.000Z',
    timeZone: cast.team.timeZone,
    opponentName: 'Pond Herons',
    gameId: randomUUID(),
    seasonId: 'season',
  });

  test('writes nothing until its own batch commits', async () => {
    const [event, batch] = [leagueGame(), server.db.batch()];
    await stageEvents(server.contextFor(), batch, { create: [event] });
    expect(await reread(event)).toBeNull();
    await batch.commit();
    expect(await reread(event)).toMatchObject(event);
  });

  test("leaves a league game's sign-up terms to the coach, and nothing else", async () => {
    const [{ after: event }] = await changeEvents(server.contextFor(), { create: [leagueGame()] });
    await edit(event, { day: '2027-12-24', opponentName: 'Nobody', capacity: 15 });
    expect(await reread(event)).toEqual({ ...event, capacity: 15, revision: 1 });
    expect(await outcomeOf(cast.coach.call('events.cancel', { eventId: event.id }))).toBe(
      'events:refusal.leagueGame',
    );
  });
});
