import { groupBy, partition, uniq } from 'es-toolkit/array';
import { mapValues } from 'es-toolkit/object';
import { isActive, isExternal } from './spot.js';

/**
 * An account's `access` document, which the security rules and the server both go by.
 * `spots` are the account's own and its dependents'; `teams` are the active spots' teams, by id.
 */
export function accessOf({ userId, spots, teams, dependentIds, organizerOf, provenEmail = null }) {
  const [active, former] = partition(spots, isActive);
  const byTeam = mapValues(
    groupBy(active, (spot) => spot.teamId),
    (teamSpots, teamId) => ({
      level: teamSpots.every(isExternal) ? 'external' : 'member',
      // A child's roles do not pass to the parent.
      roles: teamSpots.find((spot) => spot.userId === userId)?.roles ?? [],
      spots: Object.fromEntries(teamSpots.map((spot) => [spot.userId, spot.id])),
      archived: teams[teamId].archived,
    }),
  );
  const memberTeamIds = Object.keys(byTeam).filter((teamId) => byTeam[teamId].level === 'member');
  return {
    deleted: false,
    provenEmail,
    teams: byTeam,
    memberTeamIds,
    spotIds: active.map((spot) => spot.id),
    // Whose each was. They grant nothing but a sight of their charges.
    formerSpots: Object.fromEntries(former.map((spot) => [spot.id, spot.userId])),
    dependentIds,
    organizerOf,
    leagueIds: uniq([...organizerOf, ...memberTeamIds.flatMap((teamId) => teams[teamId].leagueIds)]),
  };
}

/** Stands in for a deleted account's access, since its sign-in token lives on for up to an hour. */
export const ACCESS_TOMBSTONE = {
  ...accessOf({ spots: [], dependentIds: [], organizerOf: [] }),
  deleted: true,
};
