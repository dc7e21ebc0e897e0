import { FORMAT_VERSION, teamThreadId } from '@rinkday/domain';
import { range } from 'es-toolkit';
import { answerEvent } from '../../dev/builders/events.js';
import { recordPayment } from '../../dev/builders/finances.js';
import { play, recordEvents, runEventTrigger } from '../../dev/builders/games.js';
import { writeAll } from '../../functions/src/core/index.js';
import { createFirestoreMediaStore } from '../../src/shared/adapters/firestoreMediaStore.js';
import { startRulesServer } from '../rules/support/rulesTable.js';
import { openPhoneStores, storage } from './phoneStores.js';
import { readSample } from './sampleFiles.js';

const server = startRulesServer();

// sampleClub.js and saveSample.js tell what had happened when a sample was saved.
describe.each(range(1, FORMAT_VERSION + 1))('data saved in format %i', (format) => {
  const { firestore, phone, names } = readSample(format);
  const { owlsId, marek } = names;
  const dana = { ...names.dana, ...server.actAs(names.dana) };

  beforeEach(async () => {
    const { db } = server;
    await Promise.all((await db.listCollections()).map((collection) => db.recursiveDelete(collection)));
    await writeAll(db, Object.entries(firestore), (batch, [path, fields]) =>
      batch.create(db.doc(path), fields),
    );
    await storage.clear();
    await storage.multiSet(Object.entries(phone));
  });

  async function readTotals() {
    const { stages } = await server.read(`standings/${names.seasonId}`);
    return {
      table: stages[0].tables[0].rows.map(({ gp, gf, ga, points }) => `${gp} GP, ${gf}–${ga}, ${points} PTS`),
      owlsGoals: (await server.read(`teamTotals/${owlsId}`)).record.goalsFor,
      mareksGoals: (await server.read(`careers/${marek.spotId}`)).years[2027].players.goals,
      hatTrickFines: (await server.readAll('chargeSuggestions', 'state', 'pending')).length,
    };
  }

  test('a result can be corrected', async () => {
    await recordEvents(server, { id: names.playedGameId }, dana, [play.undo({ clientId: names.lastGoalId })]);
    expect(await readTotals()).toEqual({
      table: ['1 GP, 2–1, 3 PTS', '1 GP, 1–2, 0 PTS'],
      owlsGoals: 2,
      mareksGoals: 2,
      hatTrickFines: 0,
    });
  });

  test('an open charge can be paid', async () => {
    await recordPayment({ id: owlsId, currency: 'CAD', admin: dana }, [names.openChargeId]);
    const { balanceMinor, owed, months } = await server.read(`kitties/${owlsId}`);
    expect([balanceMinor, owed, months]).toEqual([3500, {}, { '2027-10': { income: 4000, expense: 500 } }]);
  });

  test('a practice fills up behind the saved sign-up', async () => {
    const practice = { id: names.practiceId };
    await answerEvent(practice, dana, 'in');
    await answerEvent(practice, names.child, 'waiting', { by: server.actAs(marek) });
    const { answers } = await server.read(`events/${practice.id}`);
    expect([marek, dana, names.child].map(({ spotId }) => answers[spotId].state)).toEqual([
      'in',
      'in',
      'waiting',
    ]);
  });

  test('an invite gives its roster spot to a new account', async () => {
    const ida = await server.signUp({ displayName: 'Ida Newcomer' });
    await ida.call('teams.redeemInvite', { code: names.inviteCode, forUserId: ida.id });
    const { spots } = (await server.clientFor(ida).doc(`rosters/${owlsId}`).get()).data();
    expect(spots[names.importedSpotId]).toMatchObject({ userId: ida.id, name: 'Ida Newcomer', jersey: 27 });
  });

  test('upkeep sends the waiting mail, finishes a deletion and drops what has expired', async () => {
    server.clock.advance({ days: 40 });
    await server.runUpkeep();
    expect(server.mails.map(({ to }) => to)).toContain('ida@example.test');
    const left = (await server.db.listCollections()).map(({ id }) => id);
    const shortLived = ['deletions', 'guardianInvites', 'oneTimeCodes', 'rateLimits'];
    expect(shortLived.filter((id) => left.includes(id))).toEqual([]);
  });

  test('a stored picture is served', async () => {
    const media = createFirestoreMediaStore({ db: server.clientFor(marek) });
    expect(await media.urlFor(names.storageKey)).toBe('data:image/png;base64,AQID');
  });

  test('the phone sends the rest of the game that it scored', async () => {
    const { queue, crashReporter } = await openPhoneStores(dana.id, server.clientFor(dana));
    await queue.flush();
    const game = { id: names.queuedGameId };
    const events = await server.readAll(`games/${game.id}/events`, 'recorderId', dana.id);
    expect([events.length, crashReporter.report.mock.calls]).toEqual([5, []]);
    for (const { id, ...event } of events) await runEventTrigger(server, game, event);
    expect(await readTotals()).toEqual({
      table: ['2 GP, 5–2, 6 PTS', '2 GP, 2–5, 0 PTS'],
      owlsGoals: 5,
      mareksGoals: 5,
      hatTrickFines: 1,
    });
  });

  test('the phone sends its waiting message and keeps its draft', async () => {
    const threadId = teamThreadId(owlsId);
    const { outbox } = await openPhoneStores(dana.id, server.clientFor(dana));
    await outbox.sendWaiting();
    outbox.close();
    const sent = await server.readAll(`threads/${threadId}/messages`, 'authorId', dana.id);
    expect(sent.map(({ text }) => text)).toEqual(['We won 2–1']);
    expect(outbox.store.getState().drafts).toEqual({ [threadId]: 'Pizza at' });
  });
});
