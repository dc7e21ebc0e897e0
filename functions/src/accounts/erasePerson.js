import { dependsOnlyOn, Refusal, withoutGuardian } from '@rinkday/domain';
import { partition, without } from 'es-toolkit';
import { retireSpot } from '../teams/index.js';

/** A league that teams still play in needs an organizer. Resolves to the ids of those left with none. */
async function leaveLeagues(draft, userId) {
  const closedIds = [];
  for (const league of await draft.find('leagues', 'organizerIds', 'array-contains', userId)) {
    const organizerIds = without(league.organizerIds, userId);
    const teams = await draft.find('teams', 'leagueIds', 'array-contains', league.id);
    if (organizerIds.length === 0 && teams.some((team) => !team.archived))
      throw new Refusal('settings:refusal.lastOrganizer', { params: { league: league.name } });
    draft.set('leagues', { ...league, organizerIds });
    if (organizerIds.length === 0) closedIds.push(league.id);
  }
  return closedIds;
}

/**
 * The part of a deletion that is one commit: the person goes, with the children who have no other guardian,
 * and their spots stay behind with no name. What remains to be done is noted in `deletions`.
 */
export async function erasePerson(context, draft, user) {
  const [spots, children] = await Promise.all([
    draft.find('memberships', 'userId', '==', user.id),
    draft.find('users', 'guardianIds', 'array-contains', user.id),
  ]);
  const [leaving, staying] = partition(children, (child) => dependsOnlyOn(child, user.id));
  for (const child of leaving) await erasePerson(context, draft, child);
  staying.forEach((child) => draft.set('users', withoutGuardian(child, user.id)));

  const namelessSpots = [];
  for (const spot of spots) namelessSpots.push(await retireSpot(context, draft, { ...spot, userId: null }));
  const closedLeagueIds = await leaveLeagues(draft, user.id);

  draft.delete('users', user.id);
  draft.delete('guardianInvites', user.id);
  draft.set('deletions', {
    id: user.id,
    user,
    spots: namelessSpots,
    stayingChildIds: staying.map(({ id }) => id),
    closedLeagueIds,
    askedBy: context.uid,
  });
}
