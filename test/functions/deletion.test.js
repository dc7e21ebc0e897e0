import { vi } from 'vitest';
import { addChild, shareChild } from '../../dev/builders/family.js';
import { enterLeague, foundLeague } from '../../dev/builders/leagues.js';
import { foundTeam, joinTeam } from '../../dev/builders/teams.js';
import { codeFor } from './support/codes.js';
import { outcomeOf, startTestServer } from './support/testServer.js';

const server = startTestServer();
const deleteAccount = (person) => outcomeOf(person.call('accounts.deleteAccount'));

/** What is left of a person. */
async function tracesOf({ id }) {
  const traces = (await server.auth.getUsers([{ uid: id }])).users.map(() => 'auth');
  for (const name of ['users', 'profiles', 'contacts', 'deletions'])
    if (await server.read(`${name}/${id}`)) traces.push(name);
  if ((await server.notificationsOf({ id })).length > 0) traces.push('notifications');
  return traces;
}

let team;
let player;
beforeEach(async () => {
  team = await foundTeam(await server.signUp());
  player = await joinTeam(team, await server.signUp());
  const spot = { spotId: player.spotId, jersey: 19, position: 'F', roles: ['captain'] };
  await team.admin.call('teams.updateSpot', { teamId: team.id, ...spot });
});

test('deletion leaves only a nameless spot, stops the token and can be repeated', async () => {
  expect(await tracesOf(player)).toEqual(['auth', 'users', 'profiles', 'contacts', 'notifications']);
  expect([await deleteAccount(player), await deleteAccount(player)]).toEqual(['accepted', 'accepted']);
  expect(await tracesOf(player)).toEqual([]);
  const { spots } = await server.read(`rosters/${team.id}`);
  expect(spots[player.spotId]).toMatchObject({ name: null, userId: null, jersey: 19, status: 'removed' });
  expect(await outcomeOf(player.call('accounts.completeOnboarding', player))).toBe('refusal.signedOut');
});

test('it needs a fresh sign-in, or a code sent for it to the account’s own address', async () => {
  const token = {
    uid: player.id,
    email: player.email,
    auth_time: Date.parse(server.clock.now()) / 1000 - 301,
  };
  const attempt = (code) => outcomeOf(server.runAction('accounts.deleteAccount', { code }, { token }));
  expect(await attempt()).toBe('settings:refusal.staleSignIn');
  expect(await attempt(await codeFor(server, 'deletion', team.admin.email))).toBe('auth:refusal.wrongCode');
  expect(await attempt(await codeFor(server, 'deletion', player.email))).toBe('accepted');
});

test.each([
  ['a repeat', () => player.call('accounts.deleteAccount')],
  ['the upkeep job', () => server.runUpkeep()],
])('after a crash, %s finishes it', async (_title, resume) => {
  vi.spyOn(server.auth, 'deleteUser').mockRejectedValueOnce(new Error('crash'));
  await expect(player.call('accounts.deleteAccount')).rejects.toThrow('crash');
  expect(await tracesOf(player)).toEqual(['auth', 'deletions', 'notifications']);
  await resume();
  expect(await tracesOf(player)).toEqual([]);
});

test('a child goes with their only guardian, and otherwise passes to the other', async () => {
  const [only, shared] = [await addChild(player), await addChild(player)];
  const second = await server.signUp();
  await shareChild(player, shared, second);
  await deleteAccount(player);
  expect(await tracesOf(only)).toEqual([]);
  expect(await server.read(`users/${shared.id}`)).toMatchObject({
    parentId: second.id,
    guardianIds: [second.id],
  });

  await second.call('accounts.deleteChild', { childId: shared.id });
  expect(await tracesOf(shared)).toEqual([]);
  expect(await server.read(`access/${second.id}`)).toMatchObject({ deleted: false, dependentIds: [] });
});

test('the last admin is refused and loses nothing, until only their own child is left', async () => {
  const { admin } = team;
  const child = await joinTeam(team, await addChild(admin), { guardian: admin });
  expect(await deleteAccount(admin)).toBe('teams:refusal.lastAdmin');
  expect(await tracesOf(child)).toEqual(['users', 'profiles', 'contacts']);

  await player.call('teams.leave', { teamId: team.id, spotId: player.spotId });
  expect(await deleteAccount(admin)).toBe('accepted');
  expect((await server.read(`teams/${team.id}`)).archived).toBe(true);
});

test('the last organizer is refused only once the league has a team', async () => {
  const [busy, idle] = [await foundLeague(player), await foundLeague(await server.signUp())];
  await enterLeague(busy, team);
  expect(await deleteAccount(player)).toBe('settings:refusal.lastOrganizer');
  expect(await deleteAccount(idle.organizer)).toBe('accepted');
  expect((await server.read(`leagues/${idle.id}`)).organizerIds).toEqual([]);
});
