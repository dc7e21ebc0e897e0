import { randomUUID } from 'node:crypto';

/** Returns the child. Put them on a team with `joinTeam(team, child, { guardian })`. */
export async function addChild(guardian, fields) {
  const profile = {
    displayName: 'Zoé Tran',
    birthDate: `${new Date().getFullYear() - 10}-05-09`,
    position: 'F',
    hand: 'L',
    ...fields,
  };
  const { userId } = await guardian.call('accounts.addChild', { userId: randomUUID(), ...profile });
  return { ...profile, id: userId };
}

/** Makes `second` the child's other guardian. */
export async function shareChild(guardian, child, second) {
  const { code } = await guardian.call('accounts.inviteGuardian', { childId: child.id });
  await second.call('accounts.acceptGuardianInvite', { code });
}
