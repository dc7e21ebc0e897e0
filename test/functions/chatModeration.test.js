import { teamThreadId } from '@rinkday/domain';
import { attachmentOf, openDirect, postMessage } from '../../dev/builders/chat.js';
import { castTeam, MEMBERS, whoSucceeds } from '../support/cast.js';
import { outcomeOf, startTestServer } from './support/testServer.js';

const server = startTestServer();
let cast;
beforeAll(async () => void (cast = await castTeam(server)));

const sayToTeam = (text, fields) =>
  postMessage(server, teamThreadId(cast.team.id), cast.player, text, fields);
const sayToCoach = async (text) =>
  postMessage(server, await openDirect(cast.player, cast.coach), cast.player, text);
const readMessage = ({ threadId, messageId }) => server.read(`threads/${threadId}/messages/${messageId}`);
const reportsOf = ({ messageId }) => server.readAll('messageReports', 'messageId', messageId);
const report = (person, place, reason = 'abuse') => person.call('chat.report', { ...place, reason });
const remove = (person, place) => person.call('chat.removeMessage', place);

test("who may report, dismiss and remove in a team's chat", async () => {
  const place = await sayToTeam('Rude');
  expect(await whoSucceeds(cast, (person) => report(person, place))).toEqual(['external', ...MEMBERS]);
  expect(await whoSucceeds(cast, (person) => person.call('chat.dismissReport', place))).toEqual(['admin']);
  expect(await whoSucceeds(cast, (person) => remove(person, place))).toEqual(['player', 'admin']);
});

test('a direct thread is no business of the admins', async () => {
  const place = await sayToCoach('Rude');
  expect(await whoSucceeds(cast, (person) => report(person, place))).toEqual(['player', 'coach']);
  expect(await whoSucceeds(cast, (person) => person.call('chat.dismissReport', place))).toEqual([]);
  expect(await whoSucceeds(cast, (person) => remove(person, place))).toEqual(['player']);
  expect(await reportsOf(place)).toMatchObject([{ teamId: null }]);
});

test('a deleted message leaves the preview and the unread count, even if its trigger runs again', async () => {
  const params = await sayToCoach('My door code is 4711');
  await remove(cast.player, params);
  await server.runTrigger('deliverMessage', { params });

  const thread = await server.read(`threads/${params.threadId}`);
  expect(thread.lastMessage).toMatchObject({ id: params.messageId, text: '', removedBy: 'author' });
  expect(thread.recent.map(({ id }) => id)).not.toContain(params.messageId);
  expect(await readMessage(params)).toMatchObject({ text: '', removedBy: 'author' });
  expect(await outcomeOf(report(cast.coach, params))).toBe('refusal.notFound');
});

test.each([
  ["its author's file goes", 'player', true, false],
  ["someone else's file stays", 'coach', true, true],
  ["a team's logo stays", 'player', false, true],
])('when a message is removed, %s', async (_title, owner, personal, stays) => {
  const attachment = attachmentOf();
  const file = server.db.doc(`media/${attachment.storageKey}`);
  await file.set({ ownerId: cast[owner].id, personal });
  await remove(cast.admin, await sayToTeam('', { attachment }));
  expect((await file.get()).exists).toBe(stays);
});

test('reports of one message become one, name no reporter, and end when an admin removes it', async () => {
  const place = await sayToTeam('Rude');
  await report(cast.coach, place, 'abuse');
  await report(cast.captain, place, 'spam');
  const reports = await reportsOf(place);
  expect(reports).toMatchObject([{ reasons: ['abuse', 'spam'], message: { text: 'Rude' } }]);
  expect(JSON.stringify(reports)).not.toContain(cast.coach.id);
  expect(await server.notificationsOf(cast.admin)).toContainEqual(
    expect.objectContaining({ kind: 'messageReported', link: `/teams/${cast.team.id}/reports` }),
  );

  await remove(cast.admin, place);
  expect(await reportsOf(place)).toEqual([]);
  expect(await readMessage(place)).toMatchObject({ text: '', removedBy: 'admin' });
});

test('an author cannot get rid of a report by deleting the message', async () => {
  const place = await sayToTeam('Rude');
  await report(cast.coach, place);
  await remove(cast.player, place);
  expect(await reportsOf(place)).toMatchObject([{ message: { text: 'Rude' } }]);
});

test('dismissing a report keeps the message', async () => {
  const place = await sayToTeam('Harmless');
  await report(cast.coach, place);
  await cast.admin.call('chat.dismissReport', place);
  expect(await reportsOf(place)).toEqual([]);
  expect((await readMessage(place)).text).toBe('Harmless');
});
