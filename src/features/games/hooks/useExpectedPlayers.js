import { attendeeIds, isExternal, isGoalie, STARTING_GOALIE_SLOT } from '@rinkday/domain';
import { useTeamEvent } from './useTeamEvent.js';

/** Who will probably dress, and start in goal: by the lineup, else the sign-ups, else the whole roster. */
export function useExpectedPlayers(gameId, { teamId, roster, isRosterLoading }) {
  const { event, isLoading } = useTeamEvent(gameId, teamId);
  const spots = roster?.active ?? [];
  const among = (spotIds) => spots.filter(({ id }) => spotIds.includes(id));

  const [source, expected] = Object.entries({
    lineup: among(Object.values(event?.lineup ?? {})),
    signUps: among(event ? attendeeIds(event) : []),
    roster: spots.filter((spot) => spot.plays && !isExternal(spot)),
  }).find(([, found]) => found.length > 0) ?? [isRosterLoading ? 'notLoaded' : 'numbers', []];

  const goalie =
    expected.find(({ id }) => id === event?.lineup?.[STARTING_GOALIE_SLOT]) ?? expected.find(isGoalie);
  return {
    source,
    playerIds: expected.map(({ id }) => id),
    goalieId: goalie?.id ?? null,
    isLoading: isLoading || isRosterLoading,
  };
}
