import { isCancelled, Refusal } from '@rinkday/domain';
import { recallDoc, requireFound, requirePermission } from '../core/index.js';
import { teamAndRoster } from '../people/index.js';

/** For an action's `reads`. A `teamId` only saves a round trip: what counts is the event's own team. */
export const itsEvent = ({ eventId, teamId }) => [
  `events/${eventId}`,
  ...(teamId ? teamAndRoster({ teamId }) : []),
];

/** The event, if the caller has the permission on its team. */
export async function requireEvent(context, eventId, permission) {
  const event = requireFound(await recallDoc(context, `events/${eventId}`));
  requirePermission(context, event.teamId, permission);
  return event;
}

export function requireScheduled(event) {
  if (isCancelled(event)) throw new Refusal('events:refusal.cancelled');
  return event;
}
