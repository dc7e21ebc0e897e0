import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { memoize } from 'es-toolkit';
import { setLogLevel } from 'firebase/firestore';
import { fromRoot } from '../../../dev/backend/paths.js';
import { startTestServer } from '../../functions/support/testServer.js';
import { castTeam, EVERYONE, whoSucceeds } from '../../support/cast.js';

/** A test server whose project has the real rules. `clientFor(person)` is Firestore as their app sees it. */
export function startRulesServer() {
  const server = startTestServer();
  let environment;
  beforeAll(async () => {
    // The SDK logs every denial, and here denials are the point.
    setLogLevel('silent');
    const rules = readFileSync(fromRoot('firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({ projectId: server.projectId, firestore: { rules } });
  });
  afterAll(() => environment.cleanup());

  const clientById = memoize((id) =>
    (id ? environment.authenticatedContext(id) : environment.unauthenticatedContext()).firestore(),
  );
  return { ...server, clientFor: (person) => clientById(person.id) };
}

/**
 * Tests rows of `[title, allowed, attempt(db, world, person)]`. Everyone in the cast makes the attempt:
 * those named in `allowed` must succeed, and all others must be denied. `world` is the cast, plus
 * whatever `arrange(cast, server)` returns.
 */
export function rulesTable(arrange, rows) {
  const server = startRulesServer();
  let world;
  beforeAll(async () => {
    const cast = await castTeam(server);
    world = { ...cast, server, ...(await arrange(cast, server)) };
  });

  test.each(rows)('%s', async (_title, allowed, attempt) => {
    const succeeded = await whoSucceeds(world, (person) => attempt(server.clientFor(person), world, person));
    expect(succeeded).toEqual(EVERYONE.filter((name) => allowed.includes(name)));
  });
}

/** The rows for a document that only the server writes. Only `listers` may list its whole collection. */
export function serverOwned(title, readers, pathOf, listers = []) {
  const stored = async (world) => {
    const { id, ...data } = await world.server.read(pathOf(world));
    return data;
  };
  return [
    [`${title}: get`, readers, (db, world) => db.doc(pathOf(world)).get()],
    [`${title}: list all`, listers, (db, world) => db.doc(pathOf(world)).parent.get()],
    [`${title}: create`, [], async (db, world) => db.doc(pathOf(world)).parent.add(await stored(world))],
    [`${title}: update`, [], (db, world) => db.doc(pathOf(world)).update({ tampered: true })],
    [`${title}: delete`, [], (db, world) => db.doc(pathOf(world)).delete()],
  ];
}
