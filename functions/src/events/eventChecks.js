import { isCancelled, Refusal } from '@rinkday/domain';
import { requireDoc, requirePermission } from '../core/index.js';

/** The event, if the caller has the permission on its team. */
export async function requireEvent(context, eventId, permission) {
  const event = await requireDoc(context.db.doc(`events/${eventId}`));
  requirePermission(context, event.teamId, permission);
  return event;
}

export function requireScheduled(event) {
  if (isCancelled(event)) throw new Refusal('events:refusal.cancelled');
  return event;
}
