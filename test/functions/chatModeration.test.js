import { teamThreadId } from '@rinkday/domain';
import { appointModerator, attachmentOf, openDirect, postMessage } from '../../dev/builders/chat.js';
import { foundTeam, joinTeam } from '../../dev/builders/teams.js';
import { castTeam, MEMBERS, whoSucceeds } from '../support/cast.js';
import { outcomeOf, startTestServer } from './support/testServer.js';

const server = startTestServer();
let cast;
beforeAll(async () => {
  cast = await castTeam(server);
  await appointModerator(server, cast.stranger);
});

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

test('an admin judges a report of their own message only while the team has no other', async () => {
  const team = await foundTeam(await server.signUp());
  const reporter = await joinTeam(team, await server.signUp());
  const place = await postMessage(server, teamThreadId(team.id), team.admin, 'Rude');
  const dismiss = (person) => outcomeOf(person.call('chat.dismissReport', place));
  await report(reporter, place);
  expect(await dismiss(team.admin)).toBe('accepted');

  const second = await joinTeam(team, await server.signUp(), { role: 'admin' });
  await report(reporter, place);
  expect(await dismiss(team.admin)).toBe('refusal.notAllowed');
  await remove(team.admin, place);
  expect(await reportsOf(place)).toHaveLength(1);
  expect(await dismiss(second)).toBe('accepted');
  expect(await reportsOf(place)).toEqual([]);
});

describe('a direct message', () => {
  const kindsHeardBy = async (person) => (await server.notificationsOf(person)).map(({ kind }) => kind);

  test('is no business of the admins, nor of a moderator until it is reported', async () => {
    const [unreported, place] = [await sayToCoach('Private'), await sayToCoach('Rude')];
    expect(await whoSucceeds(cast, (person) => remove(person, unreported))).toEqual(['player']);
    expect(await whoSucceeds(cast, (person) => report(person, place))).toEqual(['player', 'coach']);
    expect(await whoSucceeds(cast, (person) => person.call('chat.dismissReport', place))).toEqual([
      'stranger',
    ]);
    expect((await readMessage(place)).text).toBe('Rude');
    expect(await kindsHeardBy(cast.coach)).toContain('reportDismissed');
    expect(await kindsHeardBy(cast.admin)).not.toContain('directReported');
  });

  test('that is reported reaches the moderators, and only its reporter hears of the removal', async () => {
    const place = await sayToCoach('Rude');
    await report(cast.coach, place);
    const [mail] = (await server.mailTo(cast.stranger.email)).filter(({ text }) => text.includes('/reports'));
    expect(mail.text).not.toContain('Rude');

    await remove(cast.stranger, place);
    expect(await readMessage(place)).toMatchObject({ text: '', removedBy: 'moderator' });
    expect(await reportsOf(place)).toEqual([]);
    expect(await kindsHeardBy(cast.coach)).toContain('reportUpheld');
    expect(await kindsHeardBy(cast.player)).not.toContain('reportUpheld');
  });

  test('is not judged by the moderator who wrote it', async () => {
    await appointModerator(server, await server.signUp());
    const place = await postMessage(
      server,
      await openDirect(cast.stranger, cast.coach),
      cast.stranger,
      'Rude',
    );
    await report(cast.coach, place);
    expect(await outcomeOf(cast.stranger.call('chat.dismissReport', place))).toBe('refusal.notAllowed');
    await remove(cast.stranger, place);
    expect(await reportsOf(place)).toHaveLength(1);
  });

  test('stays reported, by nobody, when its reporter deletes their account', async () => {
    const leaver = await server.signUp();
    await appointModerator(server, leaver);
    const place = await postMessage(server, await openDirect(cast.player, leaver), cast.player, 'Rude');
    await report(leaver, place);
    await leaver.call('accounts.deleteAccount');
    expect(await reportsOf(place)).toMatchObject([{ reporterIds: [] }]);
    expect(await server.read(`moderators/${leaver.id}`)).toBeNull();
  });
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

test.each(['removeMessage', 'dismissReport'])(
  'a report and its file outlast the author’s deletion, until %s',
  async (verdict) => {
    const attachment = attachmentOf();
    const file = server.db.doc(`media/${attachment.storageKey}`);
    await file.set({ ownerId: cast.player.id, personal: true });
    const place = await sayToTeam('Rude', { attachment });
    await report(cast.coach, place);
    await remove(cast.player, place);
    expect(await reportsOf(place)).toMatchObject([{ message: { text: 'Rude', attachment } }]);
    expect((await file.get()).exists).toBe(true);

    await cast.admin.call(`chat.${verdict}`, place);
    expect((await file.get()).exists).toBe(false);
  },
);

test('dismissing a report keeps the message', async () => {
  const place = await sayToTeam('Harmless');
  await report(cast.coach, place);
  await cast.admin.call('chat.dismissReport', place);
  expect(await reportsOf(place)).toEqual([]);
  expect((await readMessage(place)).text).toBe('Harmless');
});
