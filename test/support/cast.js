import { addChild } from '../../dev/builders/family.js';
import { foundTeam, joinTeam } from '../../dev/builders/teams.js';

// prettier-ignore
export const EVERYONE = [
  'signedOut', 'deleted', 'stranger', 'removed', 'external', 'player', 'guardian', 'captain', 'coach', 'treasurer', 'admin',
];
export const USERS = EVERYONE.slice(EVERYONE.indexOf('stranger'));
export const MEMBERS = EVERYONE.slice(EVERYONE.indexOf('player'));

/**
 * A team with one person in each relation to it, by the names in EVERYONE. The stranger is the admin of
 * `otherTeam`. The guardian is not on the team; their `child` is, as a captain.
 */
export async function castTeam(server) {
  const signUp = (name) => server.signUp({ displayName: `The ${name}` });
  const team = await foundTeam(await signUp('admin'));
  const otherTeam = await foundTeam(await signUp('stranger'), { name: 'Rusty Blades' });
  const cast = { team, otherTeam, admin: team.admin, stranger: otherTeam.admin };

  for (const role of ['external', 'captain', 'coach', 'treasurer'])
    cast[role] = await joinTeam(team, await signUp(role), { role });
  cast.player = await joinTeam(team, await signUp('player'));
  cast.removed = await joinTeam(team, await signUp('removed'), { role: 'admin' });
  await team.admin.call('teams.removeSpot', { teamId: team.id, spotId: cast.removed.spotId });

  cast.guardian = await signUp('guardian');
  cast.deleted = await signUp('deleted');
  await cast.deleted.call('accounts.deleteAccount');
  const birthDate = `${server.contextFor().now.slice(0, 4) - 10}-01-01`;
  const child = await addChild(cast.guardian, { displayName: 'The child', birthDate, position: 'D' });
  cast.child = await joinTeam(team, child, { role: 'captain', guardian: cast.guardian });
  cast.signedOut = { id: null, call: (name, input) => server.runAction(name, input) };
  return cast;
}

/** The names in EVERYONE for whom `attempt(person)` succeeds. Anything but a denial is thrown. */
export async function whoSucceeds(cast, attempt) {
  const succeeded = [];
  for (const name of EVERYONE) {
    try {
      await attempt(cast[name]);
      succeeded.push(name);
    } catch (error) {
      const isDenial =
        error.code === 'permission-denied' ||
        ['refusal.notAllowed', 'refusal.signedOut'].includes(error.reason);
      if (!isDenial) throw error;
    }
  }
  return succeeded;
}
