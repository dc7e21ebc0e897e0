import { inviteTo } from '../../../dev/builders/teams.js';

export async function exercise({ team, otherTeam, hidden, child, guardian, leaver, stranger }) {
  const link = await stranger.call('teams.openTeamLink', { teamId: otherTeam.id });
  await hidden.call('teams.redeemInvite', { code: link.code, forUserId: hidden.id });
  await guardian.call('teams.redeemInvite', { code: link.code, forUserId: child.id });
  await inviteTo(otherTeam, { channel: 'email', target: leaver.email });
  return stranger.call('teams.previewInvite', await inviteTo(team));
}
