export async function exercise({ hidden, child, guardian, leaver, stranger }) {
  for (const person of [hidden, leaver]) {
    await person.call('accounts.updatePrivacy', { userId: person.id, availableForHire: true });
    await person.call('accounts.requestCode', { purpose: 'signIn', address: person.email });
  }
  await guardian.call('accounts.updatePrivacy', { userId: child.id, contactVisibility: 'everyone' });
  await guardian.call('accounts.inviteGuardian', { childId: child.id });
  return stranger.call('accounts.searchPlayers');
}
