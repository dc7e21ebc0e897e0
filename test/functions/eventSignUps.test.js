import { attendeeIds, formOfEvent, headcountOf, shiftInstant, spotIdsAnswering } from '@rinkday/domain';
import { countBy } from 'es-toolkit';
import { answerEvent } from '../../dev/builders/events.js';
import { addSpot, foundTeam, joinTeam } from '../../dev/builders/teams.js';
import { events } from '../../functions/src/events/index.js';
import { whoSucceeds } from '../support/cast.js';
import { startEventServer } from './support/eventServer.js';
import { outcomeOf } from './support/testServer.js';

const FULL = 'events:refusal.full';

const { server, cast, schedule, reread, whoHeard } = startEventServer();

const idsOf = (...players) => players.map(({ spotId }) => spotId);
const setCapacity = (event, capacity) =>
  cast.coach.call('events.update', { ...formOfEvent(event), capacity });
const assign = (event, ...spares) =>
  cast.coach.call('events.assignSpares', { eventId: event.id, spotIds: idsOf(...spares) });

/** `answers` are by the cast's names, and given in that order. */
async function answeredEvent(fields, answers) {
  const event = await schedule(fields);
  for (const [name, state] of Object.entries(answers))
    await answerEvent(event, cast[name], state, { by: cast.coach });
  return event;
}

test.each([
  [
    'answer for a player',
    ['player', 'coach', 'admin'],
    'answer',
    () => ({ spotId: cast.player.spotId, state: 'in' }),
  ],
  [
    'answer for a child',
    ['guardian', 'coach', 'admin'],
    'answer',
    () => ({ spotId: cast.child.spotId, state: 'in' }),
  ],
  [
    'answer for a spare who was not called',
    [],
    'answer',
    () => ({ spotId: cast.external.spotId, state: 'in' }),
  ],
  ["answer for another team's player", [], 'answer', () => ({ spotId: cast.stranger.spotId, state: 'in' })],
  ['answer for a removed player', [], 'answer', () => ({ spotId: cast.removed.spotId, state: 'in' })],
  ['call spares', ['coach', 'admin'], 'assignSpares', () => ({ spotIds: [] })],
  ['remind', ['coach', 'admin'], 'remindPending', () => ({})],
  ['save a lineup', ['captain', 'coach', 'admin'], 'saveLineup', () => ({ lineup: {} })],
  [
    'publish a lineup',
    ['coach', 'admin'],
    'publishLineup',
    () => ({ lineup: { 'F1-C': cast.player.spotId } }),
  ],
])('who may %s: %j', async (_title, allowed, action, input) => {
  const { id: eventId } = await answeredEvent({}, { player: 'in' });
  expect(
    await whoSucceeds(cast, (person) => person.call(`events.${action}`, { eventId, ...input() })),
  ).toEqual(allowed);
});

describe('30 players who answer at the same moment for 10 places', () => {
  const players = [];
  let team;
  beforeAll(async () => {
    team = await foundTeam(await server.signUp());
    while (players.length < 30) players.push(await addSpot(team, { typedName: 'Sam Skater' }));
  });
  const answerAll = (event, group, state) =>
    Promise.all(group.map((player) => outcomeOf(answerEvent(event, player, state, { by: team.admin }))));

  test('exactly 10 are in, and 20 hear "Event full"', async () => {
    const event = await schedule({ capacity: 10 }, team);
    const outcomes = await answerAll(event, players, 'in');
    expect(countBy(outcomes, String)).toEqual({ accepted: 10, [FULL]: 20 });
    const accepted = players.filter((_, index) => outcomes[index] === 'accepted');
    expect(attendeeIds(await reread(event)).sort()).toEqual(idsOf(...accepted).sort());
  });

  test('with sign-offs mixed in, no answer is lost and no place stays empty', async () => {
    const event = await schedule({ capacity: 10 }, team);
    for (const player of players.slice(0, 10)) await answerAll(event, [player], 'in');
    const [signOffs, waits, tries] = await Promise.all([
      answerAll(event, players.slice(0, 5), 'out'),
      answerAll(event, players.slice(10, 20), 'waiting'),
      answerAll(event, players.slice(20), 'in'),
    ]);

    expect([...signOffs, ...waits]).toEqual(Array(15).fill('accepted'));
    const lucky = tries.filter((outcome) => outcome === 'accepted').length;
    expect(tries.filter((outcome) => outcome === FULL)).toHaveLength(10 - lucky);
    const { answers } = await reread(event);
    expect(countBy(Object.values(answers), ({ state }) => state)).toEqual({
      in: 10,
      out: 5,
      waiting: 5 + lucky,
    });
  });
});

describe('capacity', () => {
  test('raised from 2 to 3 lets the first in line in, and tells them', async () => {
    const event = await answeredEvent(
      { capacity: 2 },
      { admin: 'in', captain: 'in', player: 'waiting', treasurer: 'waiting' },
    );
    await setCapacity(event, 3);
    const after = await reread(event);
    expect(attendeeIds(after)).toEqual(idsOf(cast.admin, cast.captain, cast.player));
    expect(spotIdsAnswering(after, 'waiting')).toEqual(idsOf(cast.treasurer));
    expect(await whoHeard(event, 'admitted')).toEqual(['player']);
  });

  test('lowered below those who are in throws nobody out, and lets no more in', async () => {
    const event = await answeredEvent(
      { capacity: 3 },
      { admin: 'in', captain: 'in', player: 'in', child: 'waiting' },
    );
    await setCapacity(event, 2);
    expect(attendeeIds(await reread(event))).toHaveLength(3);
    await answerEvent(event, cast.player, 'out');
    expect(await outcomeOf(answerEvent(event, cast.treasurer, 'in'))).toBe(FULL);
    expect(attendeeIds(await reread(event))).toEqual(idsOf(cast.admin, cast.captain));
  });
});

test('after the deadline only coaches and admins change an answer, and on a cancelled event nobody', async () => {
  const event = await schedule({ deadlineHours: 24 });
  server.clock.set(event.deadline);
  expect(await outcomeOf(answerEvent(event, cast.player, 'in'))).toBe('events:refusal.closed');
  expect(await outcomeOf(answerEvent(event, cast.player, 'in', { by: cast.coach }))).toBe('accepted');
  await cast.coach.call('events.cancel', { eventId: event.id });
  expect(await outcomeOf(answerEvent(event, cast.admin, 'in'))).toBe('events:refusal.cancelled');
});

test('the first spare to accept gets the open place, and one who is called off is told', async () => {
  const other = await addSpot(cast.team, { typedName: 'Robin Frost', roles: ['external'] });
  const event = await schedule({ type: 'game', opponentName: 'Pond Herons', capacity: 1 });
  const sparesOfGame = async () => (await server.read(`games/${event.gameId}`)).externalSpotIds;
  expect(await outcomeOf(assign(event, cast.stranger))).toBe('refusal.notFound');

  await assign(event, cast.external, other);
  expect(await whoHeard(event, 'calledUp')).toEqual(['external']);
  expect(await sparesOfGame()).toEqual(idsOf(cast.external, other));
  await answerEvent(event, cast.external, 'in');
  expect(await outcomeOf(answerEvent(event, other, 'in', { by: cast.coach }))).toBe(FULL);

  await assign(event, other);
  expect(await whoHeard(event, 'calledOff')).toEqual(['external']);
  expect(attendeeIds(await reread(event))).toEqual([]);
  expect(await sparesOfGame()).toEqual(idsOf(other));
});

describe('reminders', () => {
  const ANSWERS = { player: 'in', captain: 'out', coach: 'out', admin: 'in' };

  test('"Remind pending" reaches only players who have not answered, once for two taps', async () => {
    const event = await answeredEvent({}, ANSWERS);
    await cast.coach.call('events.remindPending', { eventId: event.id });
    expect(await cast.coach.call('events.remindPending', { eventId: event.id })).toEqual({ count: 2 });
    expect(await whoHeard(event, 'answerWanted')).toEqual(['guardian', 'treasurer']);
  });

  test('one goes out by itself, a day before the deadline', async () => {
    const event = await answeredEvent({ deadlineHours: 48 }, ANSWERS);
    async function heardBy(hours) {
      server.clock.set(shiftInstant(event.deadline, { hours }));
      await server.runUpkeep();
      return whoHeard(event, 'answerWanted');
    }
    expect(await heardBy(-25)).toEqual([]);
    expect(await heardBy(-24)).toEqual(['guardian', 'treasurer']);
    expect(await heardBy(-1)).toEqual(['guardian', 'treasurer']);

    await cast.coach.call('events.update', { ...formOfEvent(event), day: '2027-10-12' });
    expect(await heardBy(6 * 24)).toEqual(['guardian', 'guardian', 'treasurer', 'treasurer']);
  });
});

describe('a lineup', () => {
  const send = (action, event, lineup) =>
    outcomeOf(cast.coach.call(`events.${action}`, { eventId: event.id, lineup }));

  test('is pushed to attendees once, and a later dropout is flagged to those who edit it', async () => {
    const event = await answeredEvent({}, { player: 'in', child: 'in', treasurer: 'out' });
    const lineup = { 'F1-C': cast.player.spotId };
    await send('publishLineup', event, lineup);
    server.clock.advance({ minutes: 1 });
    await send('publishLineup', event, lineup);
    const pushes = server.pushes.filter(
      ({ kind, refId }) => kind === 'lineupPublished' && refId === event.id,
    );
    expect(pushes).toMatchObject([{ userIds: [cast.player.id, cast.guardian.id] }]);

    await answerEvent(event, cast.player, 'out');
    // The guardian hears for their child, who is a captain.
    expect(await whoHeard(event, 'lineupDropout')).toEqual(['guardian', 'captain', 'coach', 'admin']);
    expect(await send('publishLineup', event, lineup)).toBe('events:refusal.dropoutInLineup');
  });

  test('that a captain drafts is news to those who publish it, once', async () => {
    const event = await answeredEvent({}, { player: 'in' });
    const save = (person) =>
      person.call('events.saveLineup', { eventId: event.id, lineup: { 'F1-C': cast.player.spotId } });
    await save(cast.coach);
    expect(await whoHeard(event, 'lineupDrafted')).toEqual([]);
    await save(cast.captain);
    await save(cast.captain);
    expect(await whoHeard(event, 'lineupDrafted')).toEqual(['coach', 'admin']);
  });

  test("holds only the team's own players, each once", async () => {
    const event = await answeredEvent({}, { player: 'in' });
    const { spotId } = cast.player;
    expect(await send('saveLineup', event, { 'F1-C': cast.stranger.spotId })).toBe('refusal.notFound');
    expect(await send('saveLineup', event, { 'F1-C': spotId, 'F2-C': spotId })).toBe(
      'events:problem.twiceInLineup',
    );
  });
});

test('a new position counts from now on, and a deleted account frees its place and leaves no note', async () => {
  const leaver = await joinTeam(cast.team, await server.signUp());
  const [past, coming] = [await schedule({ day: '2027-09-28' }), await schedule({ capacity: 1 })];
  await answerEvent(past, leaver, 'in', { by: cast.coach });
  await answerEvent(coming, leaver, 'in', { note: 'Bringing pucks' });
  await answerEvent(coming, cast.player, 'waiting');

  await cast.admin.call('teams.updateSpot', { teamId: cast.team.id, spotId: leaver.spotId, position: 'G' });
  expect(headcountOf(await reread(coming))).toEqual({ F: 0, D: 0, G: 1 });
  const spots = [{ id: leaver.spotId, teamId: cast.team.id }];
  expect(await events.on.personExported(server.contextFor(), { spots })).toContainEqual(
    expect.objectContaining({ start: coming.start, answer: 'in', note: 'Bringing pucks' }),
  );

  await leaver.call('accounts.deleteAccount');
  expect(attendeeIds(await reread(coming))).toEqual(idsOf(cast.player));
  expect(headcountOf(await reread(past))).toEqual({ F: 1, D: 0, G: 0 });
  expect(await server.readAll('answerNotes', 'spotId', leaver.spotId)).toEqual([]);
});
