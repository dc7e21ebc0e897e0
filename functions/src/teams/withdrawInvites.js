export const WITHDRAWN = { state: 'revoked', target: null };

async function withdraw(draft, teamId, field, value) {
  for (const invite of await draft.find('invites', field, '==', value)) {
    if (invite.teamId === teamId && invite.state === 'pending')
      draft.set('invites', { ...invite, ...WITHDRAWN });
  }
}

/** For a spot that can no longer be claimed. */
export const withdrawInvitesTo = (draft, spot) => withdraw(draft, spot.teamId, 'spotId', spot.id);

/** An admin who is put out of office knows the codes that they issued. One who steps down leaves them working. */
export async function withdrawInvitesFrom({ uid }, draft, { teamId, userId, roles }) {
  if (userId && userId !== uid && roles.includes('admin')) await withdraw(draft, teamId, 'issuedBy', userId);
}
