import { isCancelled } from '@rinkday/domain';
import { useCalendarTeamIds, useUpcomingAgenda } from './useAgenda.js';

const EVENTS_ON_HOME = 5;

/** The query behind Home's sections, with `next`: the first entry that is not cancelled. */
export function useHomeAgenda() {
  const teamIds = useCalendarTeamIds();
  const agenda = useUpcomingAgenda(teamIds, EVENTS_ON_HOME);
  return { teamIds, agenda, next: agenda.data?.find(({ event }) => !isCancelled(event)) };
}
