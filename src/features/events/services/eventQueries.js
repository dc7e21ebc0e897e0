import { can, isMember, originIdOf, shiftInstant } from '@rinkday/domain';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { sortBy, uniq, uniqBy } from 'es-toolkit/array';
import { useEffect } from 'react';
import { useLivePages, useLiveQuery } from '@shared/data';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';
import * as api from './eventApi.js';
import { eventKeys } from './eventKeys.js';

// The time is read when the listener starts and is no part of the key, so the saved list is found the next day.
const listOf =
  (kind, listAt) =>
  (teamIds, spareIds = []) => ({
    queryKey: eventKeys.list(kind, teamIds, spareIds),
    source: (db) => listAt(db, [teamIds, spareIds], new Date().toISOString()),
    enabled: teamIds.length + spareIds.length > 0,
  });

// A day to spare at each end covers every time zone.
const inMonth = (month) => (db, audience) =>
  api.eventsBetween(
    db,
    audience,
    shiftInstant(month, { days: -1 }),
    shiftInstant(month, { months: 1, days: 1 }),
  );

/** The lists take the ids of teams that the user is a member of, and of their spots as an external player. */
export const eventQueries = {
  upcoming: listOf('upcoming', api.eventsFrom),
  stillOn: listOf('stillOn', api.scheduledFrom),
  past: listOf('past', api.eventsEndedBy),
  month: (month, ...audience) => listOf(month, inMonth(month))(...audience),
  event: (eventId) => ({ queryKey: eventKeys.event(eventId), source: (db) => api.eventDoc(db, eventId) }),
  ofGame: (teamId, gameId) => ({
    queryKey: eventKeys.list('ofGame', teamId, gameId),
    source: (db) => api.eventsOfGame(db, teamId, gameId),
  }),
};

/** Pages of one of `eventQueries`' lists, with further events in the place of hidden ones. */
export function useEventPages(list, pageSize) {
  const pages = useLivePages({ ...list, pageSize });
  const shown = pages.data?.filter((event) => !event.hidden);
  const fallsShort = pages.hasMore && (shown.length < pageSize || pages.data.at(-1).hidden);

  useEffect(() => {
    if (fallsShort) pages.loadMore();
  });

  const isUndecided = shown?.length === 0 && (pages.hasMore || pages.isLoadingMore);
  return { ...pages, data: isUndecided ? undefined : shown };
}

const listedEvents = (queryClient, type = 'all') =>
  queryClient.getQueriesData({ queryKey: eventKeys.lists, type }).flatMap(([, events]) => events ?? []);

/** Until the server answers, a list that holds the event stands in, so it opens at once and with no signal. */
export function useEvent(eventId) {
  const queryClient = useQueryClient();
  const { data, error, refetch, isFetching } = useLiveQuery(eventQueries.event(eventId));
  const listed = isFetching && listedEvents(queryClient, 'active').find(({ id }) => id === eventId);
  return { data: listed || data, error, refetch };
}

/**
 * `{ series, sequel }` once they are known: the events of the event's series, or itself alone, and the
 * first event of a later part that was split off, if there is one.
 */
export function useSeries(event) {
  const { teamId, recurrenceId } = event;
  const { data: series } = useLiveQuery({
    queryKey: eventKeys.list('series', recurrenceId),
    source: (db) => api.eventsOfSeries(db, teamId, recurrenceId),
    enabled: Boolean(recurrenceId),
  });
  const lastStart = series
    ?.map(({ start }) => start)
    .sort()
    .at(-1);
  const { data: later } = useLiveQuery({
    queryKey: eventKeys.list('sequel', recurrenceId, lastStart),
    source: (db) => api.firstSplitOffAfter(db, teamId, originIdOf(event), lastStart),
    enabled: Boolean(lastStart),
  });
  return recurrenceId ? later && { series, sequel: later[0] } : { series: [event] };
}

/** The team's rinks, most used first. They come from the lists already loaded, so they cost no reads. */
export function useKnownRinks(teamId) {
  const events = uniqBy(listedEvents(useQueryClient()), ({ id }) => id);
  const rinks = events.filter((event) => event.teamId === teamId && event.rink).map(({ rink }) => rink);
  return sortBy(uniq(rinks), [(rink) => -rinks.filter((used) => used === rink).length]);
}

const notesBySpot = (notes) => Object.fromEntries(notes.map(({ spotId, note }) => [spotId, note]));

/** By spot. An external player gets only their own. */
export function useAnswerNotes({ id, teamId }) {
  const { access } = useSession();
  const ownSpotIds = Object.values(access.teams[teamId]?.spots ?? {});
  const readers = isMember(access, teamId) ? ['teamId', [teamId]] : ['spotId', ownSpotIds];
  return useLiveQuery({
    queryKey: eventKeys.notes(id, readers),
    source: (db) => api.answerNotes(db, id, readers),
    select: notesBySpot,
    placeholderData: [],
    enabled: ownSpotIds.length > 0,
  });
}

export const useLineupDraft = (event) =>
  useLiveQuery({
    queryKey: eventKeys.lineupDraft(event.id),
    source: (db) => api.lineupDraftDoc(db, event),
    enabled: can(useSession().access, event.teamId, 'editLineup'),
  });

export function useLastLineup({ id, teamId }) {
  const { data: latest } = useLiveQuery({
    queryKey: eventKeys.list('lastLineups', teamId),
    source: (db) => api.lastLineups(db, teamId),
  });
  return latest?.find((event) => event.id !== id)?.lineup ?? null;
}

export const useGameRequests = (teamIds) =>
  useLiveQuery({
    queryKey: eventKeys.gameRequests(teamIds),
    source: (db) => api.gameRequests(db, teamIds, new Date().toISOString()),
    enabled: teamIds.length > 0,
  });

export function useOpponentSearch(teamId, text) {
  const { callServer } = useServices();
  return useQuery({
    queryKey: eventKeys.opponents(teamId, text),
    queryFn: () => (text.trim() ? callServer('events.findOpponents', { teamId, text }) : []),
    placeholderData: keepPreviousData,
  });
}

export function useCalendarFeed() {
  const { uid } = useSession();
  return useLiveQuery({ queryKey: eventKeys.feed(uid), source: (db) => api.feedDoc(db, uid) });
}
