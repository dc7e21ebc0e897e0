import { attendeeIds, isExternal, isGoalie, isMember, STARTING_GOALIE_SLOT } from '@rinkday/domain';
import { eventQueries } from '@features/events';
import { useLiveQuery } from '@shared/data';
import { useSession } from '@shared/session';

/** Who will probably dress, and start in goal: by the lineup, else the sign-ups, else the whole roster. */
export function useExpectedPlayers(gameId, { teamId, roster }) {
  const { access } = useSession();
  const { data: events } = useLiveQuery({
    ...eventQueries.ofGame(teamId, gameId),
    enabled: isMember(access, teamId),
  });
  const event = events?.[0];
  const spots = roster?.active ?? [];
  const among = (spotIds) => spots.filter(({ id }) => spotIds.includes(id));

  const [source, expected] = Object.entries({
    lineup: among(Object.values(event?.lineup ?? {})),
    signUps: among(event ? attendeeIds(event) : []),
    roster: spots.filter((spot) => spot.plays && !isExternal(spot)),
  }).find(([, found]) => found.length > 0) ?? ['numbers', []];

  const goalie =
    expected.find(({ id }) => id === event?.lineup?.[STARTING_GOALIE_SLOT]) ?? expected.find(isGoalie);
  return { source, playerIds: expected.map(({ id }) => id), goalieId: goalie?.id ?? null };
}
