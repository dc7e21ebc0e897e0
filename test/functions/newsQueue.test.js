import { answerEvent, eventForm, scheduleEvent } from '../../dev/builders/events.js';
import { chargeMembers } from '../../dev/builders/finances.js';
import { foundTeam, joinTeam } from '../../dev/builders/teams.js';
import { readQuery } from '../../functions/src/core/index.js';
import { outcomeOf, startTestServer } from './support/testServer.js';

const server = startTestServer({ queuesNews: true });

const readQueue = () => readQuery(server.db.collection('newsQueue'));
const deliver = ({ id, ...data }) => server.runTrigger('deliverNews', { params: { id }, data });
const heardBy = async (person, kind) =>
  (await server.notificationsOf(person)).filter((news) => news.kind === kind);

let team;
let players;
beforeEach(async () => {
  team = await foundTeam(await server.signUp());
  players = [await joinTeam(team, await server.signUp()), await joinTeam(team, await server.signUp())];
  await Promise.all((await readQueue()).map(deliver));
});

test('a call queues all of its news in one document, and a trigger that runs twice tells it once', async () => {
  await chargeMembers(team, players);
  expect(await heardBy(players[0], 'charged')).toEqual([]);
  const queue = await readQueue();
  expect(queue).toHaveLength(1);

  await Promise.all([deliver(queue[0]), deliver(queue[0])]);
  for (const player of players) expect(await heardBy(player, 'charged')).toHaveLength(1);
  expect(server.pushes.filter(({ kind }) => kind === 'charged')).toHaveLength(2);
  expect(await readQueue()).toEqual([]);
});

test('upkeep delivers what the trigger missed, dated when it happened, and not to the caller', async () => {
  const createdAt = server.clock.now();
  await scheduleEvent(server, team, { day: '2027-11-02' });
  server.clock.advance({ minutes: 15 });
  await server.runUpkeep();

  expect(await heardBy(players[0], 'eventCreated')).toMatchObject([{ createdAt }]);
  expect(await heardBy(team.admin, 'eventCreated')).toEqual([]);
  expect(await readQueue()).toEqual([]);
});

test('an event that is sent twice at once is news once', async () => {
  const form = eventForm(team, { day: '2027-11-02' });
  await Promise.all([form, form].map((same) => team.admin.call('events.create', same)));
  expect(await readQueue()).toHaveLength(1);
});

test('news of an event is stored in the commit that changes it', async () => {
  const event = await scheduleEvent(server, team, { day: '2027-11-02' });
  const [player] = players;
  await answerEvent(event, player, 'in');
  const lineup = { 'F1-C': player.spotId };
  const changes = [
    [player, 'lineupPublished', () => team.admin.call('events.publishLineup', { eventId: event.id, lineup })],
    [team.admin, 'lineupDropout', () => answerEvent(event, player, 'out')],
    [players[1], 'eventCancelled', () => team.admin.call('events.cancel', { eventId: event.id })],
  ];
  await answerEvent(event, players[1], 'in');

  for (const [hearer, kind, change] of changes) {
    await Promise.all((await readQueue()).map(deliver));
    await change();
    const [queued] = (await server.db.collection('newsQueue').get()).docs;
    expect(queued.createTime).toEqual((await server.db.doc(`events/${event.id}`).get()).updateTime);
    await deliver({ id: queued.id, ...queued.data() });
    expect(await heardBy(hearer, kind)).toHaveLength(1);
  }
});

test('two who drop out at once let each waiting player in once', async () => {
  const event = await scheduleEvent(server, team, { day: '2027-11-02', capacity: 2 });
  const waiting = [await joinTeam(team, await server.signUp()), await joinTeam(team, await server.signUp())];
  for (const player of players) await answerEvent(event, player, 'in');
  for (const player of waiting) await answerEvent(event, player, 'waiting');
  await Promise.all((await readQueue()).map(deliver));

  await Promise.all(players.map((player) => answerEvent(event, player, 'out')));
  const queue = await readQueue();
  expect(queue).toHaveLength(2);
  await Promise.all(queue.map(deliver));
  for (const player of waiting) expect(await heardBy(player, 'admitted')).toHaveLength(1);
});

test('the team named beside an event decides neither who may change it nor who hears', async () => {
  const event = await scheduleEvent(server, team, { day: '2027-11-02' });
  await answerEvent(event, players[0], 'in');
  const rival = await foundTeam(await server.signUp());
  const cancelAs = ({ admin }) =>
    outcomeOf(admin.call('events.cancel', { eventId: event.id, teamId: rival.id }));

  expect([await cancelAs(rival), await cancelAs(team)]).toEqual(['refusal.notAllowed', 'accepted']);
  await Promise.all((await readQueue()).map(deliver));
  const heard = await server.readAll('notifications', 'refId', event.id);
  expect(heard.filter(({ kind }) => kind === 'eventCancelled')).toMatchObject([{ userId: players[0].id }]);
});

test('news that cannot be delivered holds up no other, and is dropped in the end', async () => {
  await server.db.doc('newsQueue/broken').set({ news: '[{}]', createdAt: server.clock.now() });
  server.clock.advance({ minutes: 1 });
  await chargeMembers(team, players);
  server.clock.advance({ days: 3 });
  await server.runUpkeep();

  expect(await heardBy(players[0], 'charged')).toHaveLength(1);
  expect(await readQueue()).toEqual([]);
});

test('a deleted account leaves nothing in the queue, and its teammates still hear', async () => {
  const [leaver, teammate] = players;
  await scheduleEvent(server, team, { day: '2027-11-02' });
  expect(JSON.stringify(await readQueue())).toContain(leaver.id);
  await leaver.call('accounts.deleteAccount');

  expect(JSON.stringify(await readQueue())).not.toContain(leaver.id);
  expect(await server.notificationsOf(leaver)).toEqual([]);
  expect(await heardBy(teammate, 'eventCreated')).toHaveLength(1);
});
