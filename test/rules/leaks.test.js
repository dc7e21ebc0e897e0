import { readdirSync } from 'node:fs';
import { mapValues, pickBy } from 'es-toolkit';
import { addChild } from '../../dev/builders/family.js';
import { joinTeam } from '../../dev/builders/teams.js';
import { signInByCode } from '../functions/support/codes.js';
import { castTeam } from '../support/cast.js';
import { readEverything } from '../support/readEverything.js';
import { startRulesServer } from './support/rulesTable.js';

// Each file there exports `exercise(world, server)`, which uses one feature as the three people below.
// It returns whatever the server's actions answered to the stranger or the external player.
const EXERCISES = new URL('leaks/', import.meta.url);

const HIDDEN = { displayName: 'Hesper Quillfeather', email: 'veiled@leak.test', birthDate: '1971-02-03' };
const CHILD = { displayName: 'Ottoline Zwergli', birthDate: '2016-08-19' };
const LEAVER = { displayName: 'Lysander Vanishwick', email: 'departed@leak.test', birthDate: '1969-11-27' };

const secretsOf = (...people) =>
  people.flatMap(({ displayName, ...others }) => [...displayName.split(' '), ...Object.values(others)]);

/** Each place where a secret stands, as "where: secret". */
const findSecrets = (secrets, contents) =>
  Object.entries(contents).flatMap(([where, content]) => {
    const text = JSON.stringify([where, content]).toLowerCase();
    return secrets
      .filter((secret) => text.includes(secret.toLowerCase()))
      .map((secret) => `${where}: ${secret}`);
  });

const within = (documents, collection) =>
  pickBy(documents, (_data, path) => path.replace(/\/[^/]+$/, '') === collection);

const server = startRulesServer();
const answers = {};
let world;
let beforeDeletion;
let stored;

/** Tries every document by its path, and every collection as a whole. */
async function readAs(person) {
  const db = server.clientFor(person);
  const paths = Object.keys(stored);
  const collections = new Set(paths.map((path) => db.doc(path).parent.path));
  const sources = [
    ...paths.map((path) => db.doc(path)),
    ...[...collections].map((path) => db.collection(path)),
  ];
  const snapshots = [];
  for (const source of sources) {
    const snapshot = await source.get().catch((error) => {
      if (error.code !== 'permission-denied') throw error;
    });
    if (snapshot) snapshots.push(...(snapshot.docs ?? [snapshot]));
  }
  return Object.fromEntries(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}

beforeAll(async () => {
  const cast = await castTeam(server);
  const { team, guardian } = cast;
  world = {
    ...cast,
    hidden: await joinTeam(team, await server.signUp(HIDDEN), { jersey: 61 }),
    child: await joinTeam(team, await addChild(guardian, CHILD), { jersey: 62, guardian }),
    leaver: await joinTeam(team, await server.signUp(LEAVER), { jersey: 63 }),
  };
  await world.hidden.call('accounts.updatePrivacy', { userId: world.hidden.id, hideName: true });
  for (const file of readdirSync(EXERCISES)) {
    const { exercise } = await import(new URL(file, EXERCISES));
    answers[file] = await exercise(world, server);
  }
  beforeDeletion = await readEverything(server.db);
  await world.leaver.call('accounts.deleteAccount');
  stored = await readEverything(server.db);
}, 240_000);

test.each(['stranger', 'external'])('the %s can read no secret in any document', async (name) => {
  const readable = await readAs(world[name]);
  expect(readable[`profiles/${world.hidden.id}`].name).toBe('H. Q.');
  expect(findSecrets(secretsOf(HIDDEN, CHILD, LEAVER), readable)).toEqual([]);
});

test('no action tells a secret to the stranger or the external player', () => {
  expect(findSecrets(secretsOf(HIDDEN, CHILD), answers)).toEqual([]);
});

test('even the team’s admin can read neither a hidden name nor a birth date', async () => {
  const readable = await readAs(world.admin);
  expect(findSecrets([CHILD.displayName], readable)).toEqual([
    `rosters/${world.team.id}: ${CHILD.displayName}`,
  ]);
  const secrets = [...HIDDEN.displayName.split(' '), HIDDEN.birthDate, CHILD.birthDate];
  expect(findSecrets(secrets, readable)).toEqual([]);
});

test('nothing of a deleted person is stored anywhere', () => {
  expect(findSecrets(secretsOf(LEAVER), stored)).toEqual([]);
});

test.each(['memberships', 'publicRosters', 'careers', 'newsQueue'])(
  'the deletion took the person’s id out of %s',
  (collection) => {
    const mentionsIn = (documents) => findSecrets([world.leaver.id], within(documents, collection));
    expect(mentionsIn(beforeDeletion)).not.toEqual([]);
    expect(mentionsIn(stored)).toEqual([]);
  },
);

test('the deletion changed no score, standing, total or balance', () => {
  const figuresIn = (documents) => [
    mapValues(within(documents, 'games'), (game) => game.score),
    ...['standings', 'teamTotals', 'kitties'].map((collection) => within(documents, collection)),
  ];
  expect(figuresIn(stored)).not.toContainEqual({});
  expect(figuresIn(stored)).toEqual(figuresIn(beforeDeletion));
});

test('a deleted account’s token reads nothing but its tombstone', async () => {
  expect(Object.keys(await readAs(world.leaver))).toEqual([`access/${world.leaver.id}`]);
});

test('a token from before the address was proved reads nothing', async () => {
  await signInByCode(server, world.hidden.email);
  expect(Object.keys(await readAs(world.hidden))).toEqual([]);
});
