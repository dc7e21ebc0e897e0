import { useFamily, useSession } from '@shared/session';

/** Gives the name of the dependent whom a charge is for, and nothing for the user's own. */
export function useChildOnSpot() {
  const { access } = useSession();
  const { dependents } = useFamily();
  return ({ teamId, spotId }) =>
    dependents.find(
      ({ id }) => access.teams[teamId]?.spots[id] === spotId || access.formerSpots[spotId] === id,
    )?.displayName;
}
