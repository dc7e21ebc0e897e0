import { dayOf, idField, isCancelled, pendingSpots, Refusal, signUpsCloseAt } from '@rinkday/domain';
import { z } from 'zod';
import { readDoc, readQuery, reviseDoc } from '../core/index.js';
import { readRoster } from '../people/index.js';
import { requireEvent, requireScheduled } from './eventChecks.js';
import { notifyOfEvent } from './notifyOfEvents.js';

const REMINDERS_PER_RUN = 500;

const askPending = (context, event, key) =>
  notifyOfEvent(context, event, {
    kind: 'answerWanted',
    key,
    concerns: (spot) => pendingSpots(event, [spot]).length > 0,
  });

export const reminderActions = {
  /** Resolves to how many players it could reach. */
  remindPending: {
    schema: z.object({ eventId: idField }),
    async run(context, { eventId }) {
      const { uid, now } = context;
      const event = requireScheduled(await requireEvent(context, eventId, 'manageEvents'));
      if (signUpsCloseAt(event) <= now) throw new Refusal('events:refusal.tooLateToRemind');
      // However often coaches tap, a player hears it once an hour.
      await askPending(context, event, [now.slice(0, 'YYYY-MM-DDTHH'.length)]);
      const pending = pendingSpots(event, await readRoster(context, event.teamId));
      return { count: pending.filter(({ userId }) => userId && userId !== uid).length };
    },
  },
};

export async function sendDueReminders(context) {
  const { db, now } = context;
  const due = await readQuery(db.collection('events').where('remindAt', '<=', now).limit(REMINDERS_PER_RUN));
  for (const event of due) {
    const { archived } = await readDoc(db.doc(`teams/${event.teamId}`));
    const closing = signUpsCloseAt(event);
    // Only an event that was put off to another day is asked about again.
    if (!archived && !isCancelled(event) && now < closing)
      await askPending(context, event, ['automatic', dayOf(event.start, event.timeZone)]);
    await reviseDoc(
      db.doc(`events/${event.id}`),
      ({ remindAt }) => remindAt === event.remindAt && { remindAt: null },
    );
  }
}
