import { randomUUID } from 'node:crypto';
import { answerOf, formOfEvent } from '@rinkday/domain';
import { answerEvent, scheduleEvent } from '../../dev/builders/events.js';
import { addSpot, foundTeam, joinTeam } from '../../dev/builders/teams.js';
import { importFile, importInput } from '../../dev/builders/transfer.js';
import { castTeam, whoSucceeds } from '../support/cast.js';
import { calendarOf, reasonsOf } from '../support/importFiles.js';
import { outcomeOf, startTestServer } from './support/testServer.js';

const server = startTestServer();
const newTeam = async () => foundTeam(await server.signUp());
const importedSpots = async (team) =>
  (await server.readAll('memberships', 'teamId', team.id)).filter((spot) => spot.typedName);
const detailsOf = (team) => server.readAll('spotDetails', 'teamId', team.id);
const eventsOf = (team) => server.readAll('events', 'teamId', team.id);
const NOTHING = { create: 0, change: 0 };

const ROSTER = `Name,Number,Position,Born,Email,Parent email
Sam Berg,9,Defence,1990-04-23,sam@example.test,
Mia Berg,4,Goalie,2016-05-30,mia@example.test,pat@example.test`;

test('who may', async () => {
  const cast = await castTeam(server);
  const input = importInput(cast.team, 'roster', ROSTER);
  const { fingerprint } = await cast.admin.call('transfer.previewImport', input);
  const ids = { ...input, fingerprint, spotId: 'none', spotIds: ['none'], sendId: 'one' };
  const who = (action) => whoSucceeds(cast, (person) => person.call(`transfer.${action}`, ids));
  for (const action of ['previewImport', 'confirmImport', 'eraseDetails'])
    expect(await who(action)).toEqual(['coach', 'admin']);
  expect(await who('inviteImported')).toEqual(['admin']);
});

describe('a roster', () => {
  test('is written only once confirmed, invites nobody, and changes nothing the second time', async () => {
    const team = await newTeam();
    await team.admin.call('transfer.previewImport', importInput(team, 'roster', ROSTER));
    expect(await importedSpots(team)).toEqual([]);

    expect((await importFile(team, 'roster', ROSTER)).written).toEqual({ create: 2, change: 0 });
    const cards = Object.values((await server.read(`rosters/${team.id}`)).spots);
    expect(cards).toContainEqual(
      expect.objectContaining({ name: 'Mia Berg', jersey: 4, position: 'G', userId: null }),
    );
    expect(await server.readAll('invites', 'teamId', team.id)).toEqual([]);
    expect((await importFile(team, 'roster', ROSTER)).written).toEqual(NOTHING);
  });

  test('a changed row changes only what it names', async () => {
    const team = await newTeam();
    await importFile(team, 'roster', ROSTER);
    const { rows } = await importFile(team, 'roster', 'Name,Number,Phone\nSam Berg,19,416 555 0100');
    expect(await server.read(`memberships/${rows[0].id}`)).toMatchObject({
      jersey: 19,
      position: 'D',
      typedName: 'Sam Berg',
    });
    expect(await server.read(`spotDetails/${rows[0].id}`)).toMatchObject({
      email: 'sam@example.test',
      phone: '416 555 0100',
    });
  });

  test('a preview that the team has outrun writes nothing', async () => {
    const team = await newTeam();
    const input = importInput(team, 'roster', ROSTER);
    const { fingerprint } = await team.admin.call('transfer.previewImport', input);
    await addSpot(team, { typedName: 'Sam Berg', jersey: 77 });
    expect(await outcomeOf(team.admin.call('transfer.confirmImport', { ...input, fingerprint }))).toBe(
      'transfer:refusal.stale',
    );
    expect(await importedSpots(team)).toMatchObject([{ jersey: 77 }]);
  });

  test("a coach gains and gives no role, and cannot redirect an admin's invite", async () => {
    const team = await newTeam();
    const coach = await joinTeam(team, await server.signUp({ displayName: 'Cory Coach' }), { role: 'coach' });
    await addSpot(team, { typedName: 'Next Admin', roles: ['admin'] });
    const file = `Name,Number,Role,Email\nCory Coach,1,Admin,\nA Friend,2,Admin,\nNext Admin,,,${coach.email}`;
    const { rows } = await importFile(team, 'roster', file, { by: coach });

    expect(rows.map(reasonsOf)).toEqual([[], ['role'], ['adminOnly']]);
    expect((await server.read(`access/${coach.id}`)).teams[team.id].roles).toEqual(['coach']);
    expect((await importedSpots(team)).find(({ jersey }) => jersey === 2).roles).toEqual([]);
    expect(await detailsOf(team)).toEqual([]);
  });

  test("another team's ids reach nothing of theirs", async () => {
    const [team, other] = await Promise.all([newTeam(), newTeam()]);
    await importFile(other, 'roster', ROSTER);
    await importFile(other, 'schedule', 'Date,Time,Type\n2027-11-20,21:00,Practice');
    const theirs = () => Promise.all([importedSpots(other), eventsOf(other), detailsOf(other)]);
    const before = await theirs();
    const [[{ id: spotId }], [event]] = before;

    await importFile(team, 'roster', `Name,Rinkday ID\nRenamed,${spotId}`);
    await importFile(team, 'schedule', `Date,Time,Type,Rinkday ID\n2027-11-21,21:00,Practice,${event.id}`);
    await team.admin.call('transfer.eraseDetails', { teamId: team.id, spotId });
    await team.admin.call('transfer.inviteImported', { teamId: team.id, spotIds: [spotId], sendId: 'one' });
    expect(await theirs()).toEqual(before);
  });

  test("invites go once, a child's to the parent, and a claim erases the details", async () => {
    const team = await newTeam();
    await importFile(team, 'roster', ROSTER);
    const input = {
      teamId: team.id,
      sendId: randomUUID(),
      spotIds: (await detailsOf(team)).map(({ id }) => id),
    };
    await team.admin.call('transfer.inviteImported', input);
    await team.admin.call('transfer.inviteImported', input);
    expect(await server.mailTo('pat@example.test')).toHaveLength(1);
    expect(await server.mailTo('mia@example.test')).toEqual([]);

    const [{ code }] = await server.readAll('invites', 'target', 'sam@example.test');
    const sam = await server.signUp({ displayName: 'Samuel Berg' });
    await sam.call('teams.redeemInvite', { code, forUserId: sam.id });
    expect((await importFile(team, 'roster', ROSTER)).written).toEqual(NOTHING);
    expect(await detailsOf(team)).toMatchObject([{ email: 'mia@example.test' }]);
  });

  test('details go when erased, when the player is removed, and with a deleted account', async () => {
    const [team, parent] = await Promise.all([newTeam(), server.signUp()]);
    await importFile(team, 'roster', `${ROSTER}\nLeo Roy,7,,2015-01-20,,${parent.email}`);
    const spots = await importedSpots(team);
    const idsOf = (number) => ({ teamId: team.id, spotId: spots.find(({ jersey }) => jersey === number).id });
    await team.admin.call('transfer.eraseDetails', idsOf(9));
    await team.admin.call('teams.removeSpot', idsOf(4));
    await parent.call('accounts.deleteAccount');
    expect(await detailsOf(team)).toMatchObject([{ birthDate: '2015-01-20', guardians: [], emails: [] }]);
  });
});

test.each([
  ['roster', ROSTER, importedSpots],
  ['schedule', 'Date,Time,Opponent\n2027-11-20,21:00,Yetis\n2027-11-27,TBD,Moose', eventsOf],
])('a %s confirmed twice at once is written once', async (kind, file, readBack) => {
  const team = await newTeam();
  const input = importInput(team, kind, file);
  const { fingerprint } = await team.admin.call('transfer.previewImport', input);
  await Promise.all([1, 2].map(() => team.admin.call('transfer.confirmImport', { ...input, fingerprint })));
  expect(await readBack(team)).toHaveLength(2);
});

describe('a schedule', () => {
  const feed = (uid, start) => calendarOf([`UID:${uid}`, `DTSTART:${start}`, 'SUMMARY:Yetis vs Ice Owls']);

  test('makes games that can be scored, and tells the team once', async () => {
    const team = await newTeam();
    const player = await joinTeam(team, await server.signUp());
    const file =
      'Date,Time,Opponent\n2027-11-20,21:00,@ Yetis\n2027-11-23,06:30,Practice\n2027-11-27,TBD,Moose';
    await importFile(team, 'schedule', file);

    const { gameId } = (await eventsOf(team)).find(({ opponentName }) => opponentName === 'Yetis');
    expect(await server.read(`games/${gameId}`)).toMatchObject({
      awayTeamId: team.id,
      start: '2027-11-21T02:00:00.000Z',
    });
    expect((await importFile(team, 'schedule', file)).counts).toMatchObject({ ...NOTHING, keep: 3 });
    expect(await server.notificationsOf(player)).toMatchObject([{ kind: 'eventCreated' }]);
  });

  test('sign-ups survive a new UID and a new day', async () => {
    const team = await newTeam();
    await importFile(team, 'schedule', feed('first', '20271120T210000'));
    await answerEvent((await eventsOf(team))[0], team.admin, 'in');

    expect((await importFile(team, 'schedule', feed('second', '20271120T210000'))).written).toEqual(NOTHING);
    await importFile(team, 'schedule', feed('first', '20271127T200000'));
    await importFile(team, 'schedule', feed('third', '20271204T190000'), { answers: { moved: 'move' } });

    const events = await eventsOf(team);
    expect(events).toMatchObject([{ start: '2027-12-05T00:00:00.000Z' }]);
    expect(answerOf(events[0], team.admin.spotId)).toBe('in');
    expect((await server.read(`games/${events[0].gameId}`)).start).toBe(events[0].start);
  });

  test('an event that it puts back on gives its open place to the waitlist', async () => {
    const team = await newTeam();
    const event = await scheduleEvent(server, team, { day: '2027-11-20', capacity: 1 });
    const second = await addSpot(team, { typedName: 'Sam Berg' });
    await answerEvent(event, team.admin, 'in');
    await answerEvent(event, second, 'waiting', { by: team.admin });
    await team.admin.call('events.cancel', { eventId: event.id });
    await team.admin.call('events.update', { ...formOfEvent(event), capacity: 2 });

    await importFile(team, 'schedule', `Date,Time,Type,Rinkday ID\n2027-11-21,21:00,Practice,${event.id}`);
    expect(answerOf((await eventsOf(team))[0], second.spotId)).toBe('in');
  });

  test('an open question stops the import', async () => {
    const team = await newTeam();
    const file = 'Date,Time,Opponent\n2027-11-20,21:00,Yetis\n3/11/2027,21:00,Moose';
    expect(await outcomeOf(importFile(team, 'schedule', file))).toBe('transfer:refusal.stale');
    expect(await eventsOf(team)).toEqual([]);
  });

  test('when one row is refused as it is written, none is written', async () => {
    const team = await newTeam();
    await importFile(team, 'schedule', feed('first', '20271120T210000'));
    await server.db.doc(`games/${(await eventsOf(team))[0].gameId}`).update({ state: 'live' });
    const file = 'Date,Time,Opponent,Status\n2027-11-13,21:00,Moose,\n2027-11-20,21:00,Yetis,Cancelled';
    expect(await outcomeOf(importFile(team, 'schedule', file))).toBe('events:refusal.gameStarted');
    expect(await eventsOf(team)).toMatchObject([{ status: 'scheduled' }]);
  });
});
