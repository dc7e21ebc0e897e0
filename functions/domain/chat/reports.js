import { isActive, spotIsGranted } from '../teams/index.js';

/** Who judges a team's report: its admins, without the one who was reported, unless there is no other. */
export function judgeIdsOf(spots, authorId) {
  const adminIds = spots
    .filter((spot) => spot.userId && isActive(spot) && spotIsGranted(spot, 'manageTeam'))
    .map(({ userId }) => userId);
  const otherIds = adminIds.filter((id) => id !== authorId);
  return otherIds.length > 0 ? otherIds : adminIds;
}
