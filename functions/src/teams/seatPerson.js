import { isActive, newSpot, Refusal } from '@rinkday/domain';
import { requireRoom, requireSpot } from './rosterChecks.js';
import { withdrawInvitesTo } from './withdrawInvites.js';

/** The spot that the person once had on the team, if any. Refuses someone who is on it now. */
export async function findFormerSpot(draft, teamId, userId) {
  const spots = await draft.find('memberships', 'userId', '==', userId);
  const spot = spots.find((candidate) => candidate.teamId === teamId);
  if (spot && isActive(spot)) throw new Refusal('teams:refusal.alreadyMember');
  return spot;
}

/**
 * Gives a person their one spot on a team: the one they claim, the one they once had, or a new one.
 * An invite from before they left, by its `invitedAt`, does not bring them back.
 */
export async function seatPerson(context, draft, { teamId, userId, spotId, role, plays, invitedAt }) {
  const former = await findFormerSpot(draft, teamId, userId);
  if (invitedAt && former?.removedAt > invitedAt) throw new Refusal('teams:refusal.invite.outdated');
  const roles = role ? [role] : [];

  if (spotId) {
    if (former) throw new Refusal('teams:refusal.hadSpot');
    const spot = await requireSpot(draft, { teamId, spotId });
    if (spot.userId || !isActive(spot)) throw new Refusal('teams:refusal.spotTaken');
    draft.set('memberships', {
      ...spot,
      userId,
      typedName: null,
      roles: role && !spot.roles.includes(role) ? roles : spot.roles,
    });
    draft.delete('spotDetails', spotId);
    await withdrawInvitesTo(draft, spot);
    return spotId;
  }

  await requireRoom(draft, teamId);
  const { position } = await draft.get('users', userId);
  const spot =
    former ?? newSpot({ id: context.db.collection('memberships').doc().id, teamId, userId, position });
  draft.set('memberships', {
    ...spot,
    roles,
    plays,
    status: 'active',
    position: role === 'goalie' ? 'G' : spot.position,
  });
  return spot.id;
}
