import { eventQueries } from '../services/eventQueries.js';
import { useUpcomingAgenda } from './useAgenda.js';

const LATER_EVENTS = 3;

/** A list of one: the first event that is not cancelled, however many cancelled ones come before it. */
export const useNextEvent = (teamIds) => useUpcomingAgenda(teamIds, 1, eventQueries.stillOn);

/** The first few entries apart from the next event. Cancelled ones are among them, since that is news too. */
export function useLaterEvents(teamIds) {
  const { data: next } = useNextEvent(teamIds);
  const { data: entries } = useUpcomingAgenda(teamIds, LATER_EVENTS + 1);
  if (!next || !entries) return [];
  return entries.filter(({ event }) => event.id !== next[0]?.event.id).slice(0, LATER_EVENTS);
}
