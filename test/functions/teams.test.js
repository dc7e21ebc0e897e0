import { randomUUID } from 'node:crypto';
import { addSpot, foundTeam, inviteTo, joinTeam } from '../../dev/builders/teams.js';
import { castTeam, whoSucceeds } from '../support/cast.js';
import { outcomeOf, startTestServer } from './support/testServer.js';

const ANA = { typedName: 'Ana Lind', position: 'D' };

const server = startTestServer();
const newTeam = async (fields) => foundTeam(await server.signUp({ displayName: 'Dana Voss' }), fields);
const cardsOf = async (team, collection = 'rosters') => (await server.read(`${collection}/${team.id}`)).spots;
const accessOf = (person) => server.read(`access/${person.id}`);
const refTo = (team, person) => ({ teamId: team.id, spotId: person.spotId });

describe('creating a team', () => {
  test('makes the founder its admin, once, however often it is sent', async () => {
    const founder = await server.signUp({ displayName: 'Dana Voss', position: 'D' });
    const teamId = randomUUID();
    const [team] = await Promise.all([foundTeam(founder, { teamId }), foundTeam(founder, { teamId })]);

    expect(Object.values(await cardsOf(team))).toMatchObject([
      { name: 'Dana Voss', roles: ['admin'], position: 'D' },
    ]);
    expect((await accessOf(founder)).teams[teamId]).toMatchObject({ level: 'member', roles: ['admin'] });
  });

  test('puts a founder who does not play among the staff', async () => {
    const [playing, coaching] = [await newTeam(), await newTeam({ plays: false })];
    expect(Object.values(await cardsOf(playing))).toMatchObject([{ plays: true }]);
    expect(Object.values(await cardsOf(coaching))).toMatchObject([{ plays: false }]);
    expect(await server.read(`teams/${coaching.id}`)).not.toHaveProperty('plays');
  });

  test('a retry with corrections keeps them, for the team and for a player', async () => {
    const team = await newTeam({ name: 'Ice Olws' });
    const { spotId } = await addSpot(team, { typedName: 'Kia Meer' });
    await foundTeam(team.admin, { teamId: team.id, name: 'Ice Owls' });
    await addSpot(team, { spotId, typedName: 'Kai Meer' });
    await addSpot(team, { spotId: team.admin.spotId, typedName: 'Not Dana' });

    expect((await server.read(`teams/${team.id}`)).name).toBe('Ice Owls');
    expect(await cardsOf(team)).toMatchObject({
      [spotId]: { name: 'Kai Meer' },
      [team.admin.spotId]: { name: 'Dana Voss', roles: ['admin'] },
    });
  });

  test("cannot take over another team's id", async () => {
    const team = await newTeam();
    expect(await outcomeOf(foundTeam(await server.signUp(), { teamId: team.id }))).toBe('refusal.notAllowed');
  });

  test('tidies what was typed, and names the field that is wrong', async () => {
    const team = await newTeam({ name: '  Ice   Owls ', abbr: ' owl' });
    expect(await server.read(`teams/${team.id}`)).toMatchObject({ name: 'Ice Owls', abbr: 'OWL' });
    await expect(newTeam({ abbr: 'OWLS!' })).rejects.toMatchObject({
      reason: 'problem.tooLong',
      field: 'abbr',
    });
  });
});

describe('who may manage a team', () => {
  let cast;
  beforeAll(async () => {
    cast = await castTeam(server);
  });

  test.each([
    ['update', ({ team }) => team],
    ['setArchived', () => ({ archived: false })],
    ['addSpot', () => ({ spotId: randomUUID(), typedName: 'Kai Meer', position: 'F' })],
    ['updateSpot', ({ player }) => ({ spotId: player.spotId, position: 'F', roles: ['goalie'] })],
    ['removeSpot', ({ removed }) => ({ spotId: removed.spotId })],
    ['restoreSpot', async ({ team }) => ({ ...ANA, ...(await addSpot(team, ANA)) })],
    ['unlinkSpot', ({ removed }) => ({ spotId: removed.spotId, typedName: 'Kai Meer' })],
    ['invite', () => ({ inviteId: randomUUID(), channel: 'sms', target: 'Kai', role: 'admin' })],
    ['resendInvite', async ({ team }) => ({ inviteId: (await inviteTo(team)).id, sendId: 'again' })],
    ['revokeInvite', async ({ team }) => ({ inviteId: (await inviteTo(team)).id })],
    ['openTeamLink', () => ({})],
    ['closeTeamLink', () => ({})],
    ['answerJoinRequest', ({ stranger }) => ({ userId: stranger.id, approve: true })],
  ])('only an admin can %s', async (action, inputFor) => {
    const input = { teamId: cast.team.id, ...(await inputFor(cast)) };
    expect(await whoSucceeds(cast, (person) => person.call(`teams.${action}`, input))).toEqual(['admin']);
  });

  test("a guardian is a member without the child's roles", async () => {
    const { teams, spotIds } = await accessOf(cast.guardian);
    expect(teams[cast.team.id]).toMatchObject({ level: 'member', roles: [] });
    expect(spotIds).toEqual([cast.child.spotId]);
  });

  test('only the guardian can take a child off the team, and loses access with it', async () => {
    expect(
      await whoSucceeds(cast, (person) => person.call('teams.leave', refTo(cast.team, cast.child))),
    ).toEqual(['guardian']);
    expect((await accessOf(cast.guardian)).teams).toEqual({});
  });
});

describe('the roster', () => {
  test('a removed member loses access at once, and gets the same spot back on rejoining', async () => {
    const team = await newTeam();
    const player = await joinTeam(team, await server.signUp(), { role: 'coach', jersey: 9 });
    await team.admin.call('teams.removeSpot', refTo(team, player));
    expect((await accessOf(player)).teams).toEqual({});

    expect((await joinTeam(team, player)).spotId).toBe(player.spotId);
    expect((await cardsOf(team))[player.spotId]).toMatchObject({ status: 'active', jersey: 9, roles: [] });
  });

  test('an admin brings back a player with no account, but nobody who could say no', async () => {
    const team = await newTeam();
    const typed = await addSpot(team, ANA);
    const member = await joinTeam(team, await server.signUp());
    const act = (action, spot) =>
      outcomeOf(team.admin.call(`teams.${action}`, { ...refTo(team, spot), ...ANA, jersey: 4 }));
    for (const spot of [typed, member]) await act('removeSpot', spot);

    expect(await act('restoreSpot', member)).toBe('refusal.notAllowed');
    await act('restoreSpot', typed);
    expect((await cardsOf(team))[typed.spotId]).toMatchObject({
      name: 'Ana Lind',
      jersey: 4,
      status: 'active',
    });
  });

  test('the last admin hands over before leaving or stepping down', async () => {
    const team = await newTeam();
    const heir = await joinTeam(team, await server.signUp());
    await addSpot(team, { typedName: 'No Account', roles: ['admin'] });
    const leave = () => outcomeOf(team.admin.call('teams.leave', refTo(team, team.admin)));
    const setRoles = (person, roles) =>
      team.admin.call('teams.updateSpot', { ...refTo(team, person), position: 'F', roles });

    expect(await leave()).toBe('teams:refusal.lastAdmin');
    expect(await outcomeOf(setRoles(team.admin, []))).toBe('teams:refusal.lastAdmin');
    await setRoles(heir, ['admin']);
    expect(await leave()).toBe('accepted');
  });

  test('the only person can leave, which archives the team', async () => {
    const team = await newTeam();
    await team.admin.call('teams.leave', refTo(team, team.admin));
    expect((await server.read(`teams/${team.id}`)).archived).toBe(true);
  });

  test('an archived team is read-only until it is restored', async () => {
    const team = await newTeam();
    const add = () => outcomeOf(addSpot(team, { typedName: 'Kai Meer' }));
    await team.admin.call('teams.setArchived', { teamId: team.id, archived: true });
    expect(await add()).toBe('teams:refusal.archived');
    await team.admin.call('teams.setArchived', { teamId: team.id, archived: false });
    expect(await add()).toBe('accepted');
  });

  test('outsiders see initials for a spot without an account, until the team is marked adult', async () => {
    const team = await newTeam({ adult: false });
    const { spotId } = await addSpot(team, { typedName: 'Kai van der Meer', jersey: '#07' });
    expect((await cardsOf(team, 'publicRosters'))[spotId]).toMatchObject({ name: 'K. M.', jersey: 7 });

    await team.admin.call('teams.update', { ...team, teamId: team.id, adult: true });
    expect((await cardsOf(team, 'publicRosters'))[spotId].name).toBe('Kai van der Meer');
  });

  test('an external player holds no other role than goalie', async () => {
    const team = await newTeam();
    const add = (roles) => outcomeOf(addSpot(team, { typedName: 'A Spare', roles }));
    expect(await add(['external', 'coach'])).toBe('teams:problem.externalWithRole');
    expect(await add(['external', 'goalie'])).toBe('accepted');
  });

  test("an admin cannot reach another team's spot", async () => {
    const [team, other] = await Promise.all([newTeam(), newTeam()]);
    expect(await outcomeOf(team.admin.call('teams.removeSpot', refTo(team, other.admin)))).toBe(
      'refusal.notFound',
    );
  });
});
