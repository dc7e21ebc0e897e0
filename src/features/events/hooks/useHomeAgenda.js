import { hasGame, underWayAt } from '@rinkday/domain';
import { useEffect } from 'react';
import { useNow } from '@shared/hooks';
import { eventQueries } from '../services/eventQueries.js';
import { useUpcomingAgenda } from './useAgenda.js';

const LATER_EVENTS = 3;
// The next event, and one that may be going on before it.
const NEXT_EVENT_PAGE = 2;

const hasBegun = (event, now) => Boolean(event.result) || underWayAt(event) <= now;

/** A list of one: the first event still to begin, however many are cancelled or going on before it. */
export function useNextEvent(teamIds) {
  const now = useNow();
  const agenda = useUpcomingAgenda(teamIds, NEXT_EVENT_PAGE, eventQueries.stillOn);
  const next = agenda.data?.filter(({ event }) => !hasBegun(event, now)).slice(0, 1);
  const isFurtherOn = next?.length === 0 && (agenda.hasMore || agenda.isLoadingMore);

  useEffect(() => {
    if (isFurtherOn) agenda.loadMore();
  });

  return { ...agenda, data: isFurtherOn ? undefined : next };
}

/**
 * The first few entries apart from the next event. Cancelled ones are among them, since that is news too.
 * A game that has begun is not: Home shows it among the live games.
 */
export function useLaterEvents(teamIds) {
  const now = useNow();
  const { data: next } = useNextEvent(teamIds);
  const { data: entries } = useUpcomingAgenda(teamIds, LATER_EVENTS + NEXT_EVENT_PAGE);
  if (!next || !entries) return [];
  return entries
    .filter(({ event }) => event.id !== next[0]?.event.id && !(hasGame(event) && hasBegun(event, now)))
    .slice(0, LATER_EVENTS);
}
