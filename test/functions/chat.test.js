import { countUnread, teamThreadId } from '@rinkday/domain';
import { openDirect, postMessage } from '../../dev/builders/chat.js';
import { addChild, shareChild } from '../../dev/builders/family.js';
import { foundTeam, joinTeam } from '../../dev/builders/teams.js';
import { castTeam, MEMBERS, USERS, whoSucceeds } from '../support/cast.js';
import { outcomeOf, startTestServer } from './support/testServer.js';

const server = startTestServer();
const signUpAll = (count, fields) => Promise.all(Array.from({ length: count }, () => server.signUp(fields)));
const signUpTeen = () => server.signUp({ birthDate: '2011-01-01' });
const readThread = (threadId) => server.read(`threads/${threadId}`);
const isClosed = async (threadId) => (await readThread(threadId)).closed;
const setBlocked = (blocker, { id }, blocked = true) =>
  blocker.call('chat.setBlocked', { userId: id, blocked });
const toldOf = async (threadId) =>
  (await server.readAll('notifications', 'refId', threadId)).map(({ userId }) => userId).sort();
const idsOf = (...people) => people.map(({ id }) => id).sort();

function say(threadId, author, text = 'Hello') {
  server.clock.advance({ seconds: 1 });
  return postMessage(server, threadId, author, text);
}

describe('with a whole team', () => {
  let cast;
  beforeAll(async () => void (cast = await castTeam(server)));

  test("a team's chat tells everyone on the roster and their guardians, but not the author", async () => {
    const threadId = teamThreadId(cast.team.id);
    await say(threadId, cast.player);
    const others = ['external', ...MEMBERS].filter((name) => name !== 'player');
    expect(await toldOf(threadId)).toEqual(idsOf(...others.map((name) => cast[name])));
  });

  test('any user may open a direct thread, and block', async () => {
    const other = await server.signUp();
    expect(await whoSucceeds(cast, (person) => openDirect(person, other))).toEqual(USERS);
    expect(await whoSucceeds(cast, (person) => setBlocked(person, other))).toEqual(USERS);
  });
});

describe('a thread', () => {
  test('is the same whoever starts it, even at once', async () => {
    const [ana, ben] = await signUpAll(2);
    const [first, second] = await Promise.all([openDirect(ana, ben), openDirect(ben, ana)]);
    expect(second).toBe(first);
    expect((await readThread(first)).openerIds.sort()).toEqual(idsOf(ana, ben));
  });

  test('counts each message once when triggers race and repeat', async () => {
    const [ana, ben] = await signUpAll(2);
    const threadId = await openDirect(ana, ben);
    const [params] = await Promise.all(
      ['One', 'Two', 'Three', 'Four'].map((text) => say(threadId, ana, text)),
    );
    await server.runTrigger('deliverMessage', { params });

    const thread = await readThread(threadId);
    expect(thread.lastMessage.text).toBe('Four');
    expect(countUnread(thread, undefined, [ben.id])).toBe(4);
  });

  test('makes one notification however busy, and another once that is read', async () => {
    const [ana, ben] = await signUpAll(2);
    const threadId = await openDirect(ana, ben);
    const pushes = () => server.pushes.filter(({ refId }) => refId === threadId);
    for (const text of ['One', 'Two', 'Three']) await say(threadId, ana, text);
    expect(pushes()).toEqual([
      { userIds: [ben.id], kind: 'directMessage', refId: threadId, text: 'You have a new direct message' },
    ]);

    const [{ id }] = await server.notificationsOf(ben);
    await server.db.doc(`notifications/${id}`).update({ readAt: server.clock.now() });
    await say(threadId, ana);
    expect(pushes()).toHaveLength(2);
    expect(await server.notificationsOf(ben)).toMatchObject([
      { readAt: null, link: `/messages/${threadId}` },
    ]);
  });

  test('cannot be opened with oneself, one’s child or nobody', async () => {
    const parent = await server.signUp();
    expect(await outcomeOf(openDirect(parent, parent))).toBe('chat:refusal.ownFamily');
    expect(await outcomeOf(openDirect(parent, await addChild(parent)))).toBe('chat:refusal.ownFamily');
    expect(await outcomeOf(openDirect(parent, { id: 'nobody' }))).toBe('refusal.notFound');
  });
});

describe('a minor', () => {
  test('with no guardian cannot be approached by an adult, but by another minor', async () => {
    const [adult, teen, friend] = [await server.signUp(), await signUpTeen(), await signUpTeen()];
    expect(await outcomeOf(openDirect(adult, teen))).toBe('chat:refusal.noGuardian');
    expect(await outcomeOf(openDirect(friend, teen))).toBe('accepted');
  });

  test('who only looks at a thread does not open it for the adult', async () => {
    const [adult, teen] = [await server.signUp(), await signUpTeen()];
    const threadId = await openDirect(teen, adult);
    expect(await outcomeOf(openDirect(adult, teen))).toBe('chat:refusal.noGuardian');
    expect((await readThread(threadId)).openerIds).toEqual([teen.id]);
  });

  test('has their messages told to a guardian who came later, but not to one who muted them', async () => {
    const [coach, first, second] = await signUpAll(3);
    const child = await addChild(first);
    const threadId = await openDirect(coach, child);
    await shareChild(first, child, second);
    await server.db.doc(`readMarks/${first.id}`).set({ mutedIds: [threadId] });
    await say(threadId, coach);
    expect(await toldOf(threadId)).toEqual([second.id]);
  });
});

describe('a block', () => {
  test('closes the thread until both have lifted theirs, and opening it again does not help', async () => {
    const [ana, ben] = await signUpAll(2);
    const threadId = await openDirect(ana, ben);
    await setBlocked(ana, ben);
    expect(await isClosed(threadId)).toBe(true);

    await setBlocked(ben, ana);
    await setBlocked(ben, ana, false);
    expect(await isClosed(await openDirect(ben, ana))).toBe(true);
    await setBlocked(ana, ben, false);
    expect(await isClosed(threadId)).toBe(false);
  });

  test("covers the blocker's children, also one who becomes theirs later", async () => {
    const [pest, parent, other] = await signUpAll(3);
    const [child, stepchild] = [await addChild(parent), await addChild(other)];
    const threadIds = [await openDirect(pest, child), await openDirect(pest, stepchild)];
    await setBlocked(parent, pest);
    expect(await Promise.all(threadIds.map(isClosed))).toEqual([true, false]);
    await shareChild(other, stepchild, parent);
    expect(await isClosed(threadIds[1])).toBe(true);
  });

  test("silences that person in a team's chat", async () => {
    const [founder, pest] = await signUpAll(2);
    const team = await foundTeam(founder);
    await joinTeam(team, pest);
    await setBlocked(founder, pest);
    await say(teamThreadId(team.id), pest);
    expect(await toldOf(teamThreadId(team.id))).toEqual([]);
  });
});

describe("a person's own data", () => {
  test('is exported with what they wrote, and nothing of others', async () => {
    const [ana, ben] = await signUpAll(2);
    const threadId = await openDirect(ana, ben);
    await say(threadId, ben, 'From Ben');
    await say(threadId, ana, 'From Ana');
    const { chat } = await server.contextFor().announce('personExported', { user: ana, spots: [] });
    expect(chat.messages).toMatchObject([{ threadId, text: 'From Ana', sentAt: server.clock.now() }]);
  });

  test("goes with their account, and leaves the other person's messages in a closed thread", async () => {
    const [ana, ben, cleo] = await signUpAll(3);
    const threadId = await openDirect(ana, ben);
    await say(threadId, ben, 'From Ben');
    await say(threadId, ana, 'From Ana');
    await Promise.all([setBlocked(ana, cleo), setBlocked(cleo, ana)]);
    await ana.call('accounts.deleteAccount');

    expect(await server.readAll(`threads/${threadId}/messages`, 'authorId', ana.id)).toEqual([]);
    expect(await readThread(threadId)).toMatchObject({
      closed: true,
      lastMessage: { text: 'From Ben' },
      recent: [{ authorId: ben.id }],
    });
    expect(await server.read(`blocks/${ana.id}`)).toBeNull();
    expect((await server.read(`blocks/${cleo.id}`)).userIds).toEqual([]);
  });
});
