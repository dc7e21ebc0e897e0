import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { teamThreadId } from '@rinkday/domain';
import { addClip, openDirect, postMessage } from '../../dev/builders/chat.js';
import { answerEvent, scheduleEvent } from '../../dev/builders/events.js';
import { addChild } from '../../dev/builders/family.js';
import {
  addEntry,
  chargeMembers,
  manageKitty,
  recordPayment,
  setSystemPrices,
} from '../../dev/builders/finances.js';
import { play, playGame } from '../../dev/builders/games.js';
import { enterLeague, foundLeague, planSeason, publishStage } from '../../dev/builders/leagues.js';
import { foundTeam, inviteTo, joinTeam } from '../../dev/builders/teams.js';
import { importFile } from '../../dev/builders/transfer.js';

async function addPeople(server) {
  const signUp = (name) =>
    server.signUp({ displayName: `${name} Sample`, email: `${name.toLowerCase()}@example.test` });
  const owls = await foundTeam(await signUp('Dana'));
  const blades = await foundTeam(await signUp('Rui'), { name: 'Rusty Blades' });
  const marek = await joinTeam(owls, await signUp('Marek'), { jersey: 11 });
  const child = await joinTeam(owls, await addChild(marek, { birthDate: '2016-05-09' }), { guardian: marek });
  await marek.call('accounts.inviteGuardian', { childId: child.id });
  await marek.call('accounts.requestCode', { purpose: 'signIn', address: marek.email });

  await importFile(owls, 'roster', 'Name,Number,Born,E-mail\nIda Sample,27,1992-03-04,ida@example.test');
  const [{ id: importedSpotId }] = await server.readAll('spotDetails', 'teamId', owls.id);
  const invite = await inviteTo(owls, {
    channel: 'email',
    target: 'ida@example.test',
    spotId: importedSpotId,
  });
  const link = await blades.admin.call('teams.openTeamLink', { teamId: blades.id });
  await marek.call('teams.redeemInvite', { code: link.code, forUserId: marek.id });

  const leaver = await joinTeam(owls, await signUp('Lou'));
  vi.spyOn(server.auth, 'deleteUser').mockRejectedValueOnce(new Error('Interrupted'));
  await expect(leaver.call('accounts.deleteAccount')).rejects.toThrow('Interrupted');
  return { owls, blades, marek, child, importedSpotId, inviteCode: invite.code };
}

/** The Owls win the first of two games 3–1, on Marek's hat trick. */
async function addLeague(server, { owls, blades, marek }) {
  const league = await foundLeague(blades.admin);
  const teams = [await enterLeague(league, owls), await enterLeague(league, blades)];
  const season = await planSeason(server, league, teams, { stages: [{ type: 'regular', rounds: 2 }] });
  const fixtures = await publishStage(season);
  const [atHome, away] = await Promise.all(
    teams.map(({ id }) =>
      server.read(`games/${fixtures.find(({ homeTeamId }) => homeTeamId === id).gameId}`),
    ),
  );
  const goals = ['1 5:00', '2 5:00', '3 5:00'].map((time) => play.goal('home', time, marek.spotId));
  const events = await playGame(server, atHome, owls.admin, { plays: [play.goal('away', '1 1:00'), goals] });
  await addClip(server, { game: atHome, team: owls, uploader: marek, playerIds: [marek.spotId] });
  const article = { title: 'Opening night', body: 'The season is on.', published: true };
  await league.organizer.call('leagues.saveArticle', {
    ...article,
    articleId: randomUUID(),
    leagueId: league.id,
  });
  return {
    seasonId: season.id,
    playedGameId: atHome.id,
    lastGoalId: events.findLast(({ kind }) => kind === 'goal').clientId,
    queuedGameId: away.id,
  };
}

/** A practice for two, with Marek signed up. */
async function addEvents(server, { owls, blades, marek }) {
  const practice = await scheduleEvent(server, owls, { day: '2027-10-05', capacity: 2 });
  await answerEvent(practice, marek, 'in', { note: 'Ten minutes late' });
  await owls.admin.call('events.saveLineup', { eventId: practice.id, lineup: { 'F1-C': marek.spotId } });
  await scheduleEvent(server, owls, { day: '2027-10-30', type: 'friendly', opponentTeamId: blades.id });
  await marek.call('events.openFeed');
  return { practiceId: practice.id };
}

/** Of two charges of 20.00 one is paid, and 5.00 was spent. */
async function addMoney({ owls, marek }) {
  await setSystemPrices(owls, { hatTrick: 1000 });
  await manageKitty(owls, 'savePaymentDetails', { instructions: 'Cash at the rink' });
  const [paidId, openChargeId] = await chargeMembers(owls, [owls.admin, marek], { dueDate: '2027-10-15' });
  await recordPayment(owls, [paidId]);
  await addEntry(owls, { date: '2027-10-01', amountMinor: 500 });
  return { openChargeId };
}

async function addChat(server, { owls, blades, marek }) {
  await postMessage(server, await openDirect(marek, owls.admin), marek, 'Who has the pucks?');
  const place = await postMessage(server, teamThreadId(owls.id), marek, 'Sticks for sale');
  await owls.admin.call('chat.report', { ...place, reason: 'spam' });
  await marek.call('chat.setBlocked', { userId: blades.admin.id, blocked: true });
}

/** A small club that has used every feature. Returns the ids that tests need, by name. */
export async function foundSampleClub(server) {
  const people = await addPeople(server);
  const { owls, blades, marek, child, ...ids } = people;
  const brief = ({ id, email, spotId }) => ({ id, email, spotId });
  await addChat(server, people);
  return {
    ...ids,
    ...(await addMoney(people)),
    ...(await addEvents(server, people)),
    ...(await addLeague(server, people)),
    owlsId: owls.id,
    bladesId: blades.id,
    dana: brief(owls.admin),
    marek: brief(marek),
    child: brief(child),
  };
}
