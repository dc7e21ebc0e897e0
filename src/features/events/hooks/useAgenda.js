import { can, clashingIds, firstNameOf, isAskedTo, isMember } from '@rinkday/domain';
import { keyBy, partition, sortBy } from 'es-toolkit/array';
import { useEffect } from 'react';
import { useRosters, useTeams } from '@features/teams';
import { combineQueries } from '@shared/data';
import { useNow } from '@shared/hooks';
import { useFamily, useSession } from '@shared/session';
import { eventQueries, useEventPages } from '../services/eventQueries.js';

/** A parent sees the whole family, unless they are acting for one child. */
function useShownPeople() {
  const { uid } = useSession();
  const { acting, everyone } = useFamily();
  return acting.id === uid ? { people: everyone } : { people: [acting], onlyId: acting.id };
}

/** The teams whose events the calendar shows, those in use first. */
export function useCalendarTeamIds() {
  const { teams } = useSession().access;
  const { onlyId } = useShownPeople();
  const teamIds = Object.keys(teams).filter((teamId) => !onlyId || teams[teamId].spots[onlyId]);
  return sortBy(teamIds, [(teamId) => teams[teamId].archived, (teamId) => teamId]);
}

export function useManagedTeamIds(teamIds) {
  const { access } = useSession();
  return (teamIds ?? Object.keys(access.teams).sort()).filter((teamId) =>
    can(access, teamId, 'manageEvents'),
  );
}

/** The teams as the lists of `eventQueries` take them. */
export function useAudience(teamIds) {
  const { access } = useSession();
  const [asMember, asSpare] = partition(teamIds, (teamId) => isMember(access, teamId));
  return [asMember, asSpare.flatMap((teamId) => Object.values(access.teams[teamId].spots)).sort()];
}

/** The spots of `people` that are asked to the event. A dependent's has their `firstName`. */
export const playersAmong = (people, uid, event, roster) =>
  people.flatMap((person) =>
    roster.active
      .filter((spot) => spot.userId === person.id && isAskedTo(event, spot))
      .map((spot) => ({ ...spot, firstName: person.id === uid ? null : firstNameOf(person) })),
  );

/** Turns a query of the teams' events into one of `{ event, team, isOnlyTeam, players, clashes }`. */
export function useAgenda(teamIds, eventsQuery) {
  const { uid } = useSession();
  const { people } = useShownPeople();
  const { data, ...state } = combineQueries([eventsQuery, useTeams(teamIds), useRosters(teamIds)]);
  if (teamIds.length === 0) return { data: [] };
  if (!data) return state;

  const teams = keyBy(data[1], (team) => team.id);
  const rosters = keyBy(data[2], (roster) => roster.teamId);
  const entries = data[0].map((event) => ({
    event,
    team: teams[event.teamId],
    isOnlyTeam: teamIds.length === 1,
    players: playersAmong(people, uid, event, rosters[event.teamId]),
  }));
  const clashing = clashingIds(entries);
  return {
    ...eventsQuery,
    data: entries.map((entry) => ({ ...entry, clashes: clashing.has(entry.event.id) })),
  };
}

export function useUpcomingAgenda(teamIds, pageSize, listOf = eventQueries.upcoming) {
  const now = useNow();
  const pages = useEventPages(listOf(...useAudience(teamIds)), pageSize);
  const ahead = pages.data?.filter((event) => event.end > now);
  const hasEnded = ahead?.length !== pages.data?.length;
  const { refetch } = pages;

  // The listener keeps the time at which it started, so it is renewed to fill the place of what has ended.
  useEffect(() => {
    if (hasEnded) refetch();
  }, [hasEnded, refetch]);

  return useAgenda(teamIds, { ...pages, data: ahead });
}
