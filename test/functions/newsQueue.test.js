import { scheduleEvent } from '../../dev/builders/events.js';
import { chargeMembers } from '../../dev/builders/finances.js';
import { foundTeam, joinTeam } from '../../dev/builders/teams.js';
import { readQuery } from '../../functions/src/core/index.js';
import { startTestServer } from './support/testServer.js';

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
