// Saves a sample of today's format. It runs under Vitest, which can load the phone's stores:
//   npm run backend -- vitest run --project sample
import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { FORMAT_VERSION, Refusal, teamThreadId } from '@rinkday/domain';
import { difference } from 'es-toolkit';
import { fromRoot } from '../../dev/backend/paths.js';
import { runEventTrigger } from '../../dev/builders/games.js';
import { eventsOf, play } from '../../dev/builders/gameScript.js';
import { createFirestoreMediaStore } from '../../src/shared/adapters/firestoreMediaStore.js';
import { startRulesServer } from '../rules/support/rulesTable.js';
import { readEverything } from '../support/readEverything.js';
import { openPhoneStores, setThreadMuted, storage } from './phoneStores.js';
import { foundSampleClub } from './sampleClub.js';
import { writeSample } from './sampleFiles.js';

const server = startRulesServer();

function collectionsInCode() {
  const namesIn = (path, pattern) =>
    [...readFileSync(fromRoot(path), 'utf8').matchAll(pattern)].map(([, name]) => name);
  const files = readdirSync(fromRoot('functions/src'), { recursive: true }).filter((file) =>
    file.endsWith('.js'),
  );
  return [
    ...namesIn('firestore.rules', /(\w+)\/\{\w+\} \{/g),
    ...files.flatMap((file) => namesIn(`functions/src/${file}`, /\.(?:collection\('|doc\(`)(\w+)/g)),
  ];
}

/** Dana scores an away game and loses the signal after its first goal. The Owls go on to win 2–1. */
async function fillPhone({ dana, marek, owlsId, queuedGameId }) {
  const db = server.clientFor(dana);
  const threadId = teamThreadId(owlsId);
  const game = await server.read(`games/${queuedGameId}`);
  const sheet = { sheetId: randomUUID(), recorderId: dana.id };
  const record = ({ queue }, lines) =>
    queue.record(game.id, (earlier) => eventsOf(game, lines, { ...sheet, seq: earlier.length - 1 }));

  const online = await openPhoneStores(dana.id, db);
  const sent = await record(online, [{ kind: 'gameStart' }, play.goal('home', '1 3:00')]);
  await online.queue.flush();
  await runEventTrigger(server, game, sent.at(-1));
  await setThreadMuted(db, dana.id, threadId, true);
  const files = { sizeOf: async () => 3, readBytes: async () => Uint8Array.of(1, 2, 3) };
  const media = createFirestoreMediaStore({ db, files, newId: randomUUID });
  const storageKey = await media.upload({ mimeType: 'image/png', ownerId: dana.id });
  online.queue.close();

  const offline = await openPhoneStores(dana.id, db, new Refusal('refusal.unreachable'));
  const goals = ['2 4:00', '3 9:00'].map((time) => play.goal('away', time, marek.spotId));
  await record(offline, [goals, play.gameEnd('3 20:00')]);
  await offline.outbox.send({ threadId, opensWithId: null, text: 'We won 2–1' });
  offline.outbox.setDraft(threadId, 'Pizza at');
  return { storageKey };
}

test(`save a sample of format ${FORMAT_VERSION}`, async () => {
  const club = await foundSampleClub(server);
  const names = { ...club, ...(await fillPhone(club)) };
  const firestore = await readEverything(server.db);
  const sampled = Object.keys(firestore).map((path) => path.split('/').at(-2));
  expect(difference(collectionsInCode(), sampled)).toEqual([]);

  const phone = Object.fromEntries(await storage.multiGet(await storage.getAllKeys()));
  writeSample(FORMAT_VERSION, { firestore, phone, names });
}, 240_000);
