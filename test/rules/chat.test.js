import { randomUUID } from 'node:crypto';
import { chatPersonIds, directThreadId, MESSAGE_LIMIT, teamThreadId } from '@rinkday/domain';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { appointModerator, attachmentOf, openDirect, postMessage } from '../../dev/builders/chat.js';
import { foundTeam } from '../../dev/builders/teams.js';
import { MEMBERS, USERS } from '../support/cast.js';
import { rulesTable, serverOwned } from './support/rulesTable.js';

const ON_TEAM = ['external', ...MEMBERS];
const READ_AT = '2027-10-01T12:00:00.000Z';

async function arrange(
  { team, admin, coach, captain, player, stranger, child, guardian, treasurer },
  server,
) {
  const archived = await foundTeam(admin, { name: 'Old Owls' });
  await admin.call('teams.setArchived', { teamId: archived.id, archived: true });
  const threads = {
    team: teamThreadId(team.id),
    archived: teamThreadId(archived.id),
    adults: await openDirect(player, stranger),
    child: await openDirect(coach, child),
    blocked: await openDirect(player, captain),
    silent: await openDirect(player, coach),
    unopened: directThreadId(player.id, admin.id),
    madeUp: `${teamThreadId(team.id)}~private`,
  };
  const place = await postMessage(server, threads.team, player, 'Hello');
  const direct = await postMessage(server, threads.child, coach, 'Hello');
  for (const threadId of [threads.adults, threads.blocked])
    await postMessage(server, threadId, player, 'Hello');
  await captain.call('chat.setBlocked', { userId: player.id, blocked: true });
  await captain.call('chat.report', { ...place, reason: 'spam' });
  const [report] = await server.readAll('messageReports', 'teamId', team.id);
  await appointModerator(server, treasurer);
  await guardian.call('chat.report', { ...direct, reason: 'spam' });
  const [directReport] = await server.readAll('messageReports', 'teamId', null);
  return {
    threads,
    report,
    directReport,
    messagePath: `threads/${threads.team}/messages/${place.messageId}`,
  };
}

const read =
  (thread) =>
  (db, { threads }) =>
    db.collection(`threads/${threads[thread]}/messages`).get();

const post =
  (thread, fieldsOf = () => ({}), id = null) =>
  (db, world, person) =>
    setDoc(doc(db, `threads/${world.threads[thread]}/messages/${id ?? randomUUID()}`), {
      authorId: person.id,
      text: 'Hello',
      attachment: null,
      sentAt: serverTimestamp(),
      ...fieldsOf(world),
    });
const postToTeam = (fields) => post('team', () => fields);
const attach = (fields) => postToTeam({ text: '', attachment: attachmentOf(fields) });

const listThreads = (db, personIds) =>
  db.collection('threads').where('personIds', 'array-contains-any', personIds).get();
const mark =
  (marks) =>
  (db, { player }) =>
    db.doc(`readMarks/${player.id}`).set(marks);

rulesTable(arrange, [
  ...serverOwned("a team's thread", ON_TEAM, ({ threads }) => `threads/${threads.team}`),
  ...serverOwned('a direct thread', ['stranger', 'player'], ({ threads }) => `threads/${threads.adults}`),
  ["threads: list a child's", ['guardian'], (db, { child }) => listThreads(db, [child.id])],
  [
    "threads: list one's own with the player's",
    ['player'],
    (db, { player }, { id }) => listThreads(db, [id, player.id]),
  ],
  [
    "threads: list one's family's",
    USERS,
    async (db, { server }, { id }) =>
      listThreads(db, id ? chatPersonIds(id, await server.read(`access/${id}`)) : ['nobody']),
  ],

  ["messages: read the team's", ON_TEAM, read('team')],
  ["messages: read two adults'", ['stranger', 'player'], read('adults')],
  ["messages: read a child's", ['guardian', 'coach'], read('child')],
  ["messages: read an archived team's", ['admin'], read('archived')],
  ['messages: read across threads', [], (db) => db.collectionGroup('messages').get()],

  ['messages: post to the team', ON_TEAM, post('team')],
  ['messages: post between two adults', ['stranger', 'player'], post('adults')],
  ["messages: post in a child's thread", ['guardian', 'coach'], post('child')],
  ['messages: post the first of a thread', ['player'], post('silent')],
  ['messages: post in a thread that the server never opened', [], post('unopened')],
  ['messages: post in a thread beside the team chat', [], post('madeUp')],
  ['messages: post across a block', [], post('blocked')],
  ['messages: post to an archived team', [], post('archived')],
  [
    "messages: post in the player's name",
    ['player'],
    post('team', ({ player }) => ({ authorId: player.id })),
  ],
  ['messages: post under an id that no action takes', [], post('team', undefined, 'no report')],
  ['messages: post the longest text', ON_TEAM, postToTeam({ text: 'é🏒!'.repeat(MESSAGE_LIMIT / 4) })],
  ['messages: post a longer one', [], postToTeam({ text: 'x'.repeat(MESSAGE_LIMIT + 1) })],
  ['messages: post a blank one', [], postToTeam({ text: ' \n' })],
  ['messages: post with a time of their own', [], postToTeam({ sentAt: new Date(READ_AT) })],
  ['messages: post with other fields', [], postToTeam({ removedBy: 'admin' })],
  ['messages: attach a file', ON_TEAM, attach()],
  ['messages: attach one over 200 MB', [], attach({ size: 200 * 1024 * 1024 + 1 })],
  ['messages: attach one with a wrong type', [], attach({ width: 'wide' })],
  ['messages: attach one with other fields', [], attach({ url: 'https://example.test' })],
  ['messages: update', [], (db, { messagePath }) => db.doc(messagePath).update({ text: 'Changed' })],
  ['messages: delete', [], (db, { messagePath }) => db.doc(messagePath).delete()],

  [
    "read marks: write the player's",
    ['player'],
    mark({ readAt: { 'team~owls': READ_AT }, mutedIds: ['team~owls'] }),
  ],
  ['read marks: only mute', ['player'], mark({ mutedIds: ['team~owls'] })],
  ['read marks: write something else than a time', [], mark({ readAt: { 'team~owls': 'soon' } })],
  ['read marks: write other fields', [], mark({ note: 'extra' })],
  ['read marks: get', ['player'], (db, { player }) => db.doc(`readMarks/${player.id}`).get()],

  ...serverOwned('blocks', ['captain'], ({ captain }) => `blocks/${captain.id}`),
  ...serverOwned('reports', ['admin'], ({ report }) => `messageReports/${report.id}`),
  [
    "reports: list the team's",
    ['admin'],
    (db, { team }) => db.collection('messageReports').where('teamId', '==', team.id).get(),
  ],
  ...serverOwned('direct reports', ['treasurer'], ({ directReport }) => `messageReports/${directReport.id}`),
  [
    'direct reports: list them',
    ['treasurer'],
    (db) => db.collection('messageReports').where('teamId', '==', null).get(),
  ],
  ...serverOwned('moderators', ['treasurer'], ({ treasurer }) => `moderators/${treasurer.id}`),
  ['moderators: appoint oneself', [], (db, _world, { id }) => db.doc(`moderators/${id}`).set({})],
]);
