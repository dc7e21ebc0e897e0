import { isActive } from '@rinkday/domain';
import { refuseLastAdmin, whoRemains } from './rosterChecks.js';
import { withdrawInvitesFrom, withdrawInvitesTo } from './withdrawInvites.js';

/**
 * Takes a spot off the roster and keeps its history. The last admin must hand over first,
 * unless nobody else is left, and then the team is archived.
 */
export async function retireSpot(context, draft, spot) {
  if (isActive(spot) && spot.roles.includes('admin')) {
    const { anyone, anAdmin } = await whoRemains(context, draft, spot);
    if (anyone && !anAdmin) await refuseLastAdmin(draft, spot.teamId);
    if (!anyone) draft.set('teams', { ...(await draft.get('teams', spot.teamId)), archived: true });
  }
  await withdrawInvitesTo(draft, spot);
  await withdrawInvitesFrom(context, draft, spot);
  const retired = isActive(spot) ? { ...spot, status: 'removed', removedAt: context.now } : spot;
  draft.set('memberships', retired);
  return retired;
}
