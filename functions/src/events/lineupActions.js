import { answerOf, can, dropoutIds, idField, lineupField, Refusal } from '@rinkday/domain';
import { isEqual } from 'es-toolkit';
import { z } from 'zod';
import { requireFound } from '../core/index.js';
import { stageNews } from '../notifications/index.js';
import { readRoster } from '../people/index.js';
import { itsEvent, requireEvent, requireScheduled } from './eventChecks.js';
import { managesEvents, notifyOfEvent } from './notifyOfEvents.js';

const lineupSchema = z.object({ eventId: idField, teamId: idField.optional(), lineup: lineupField });

const draftRef = ({ db }, event) => db.doc(`teams/${event.teamId}/lineupDrafts/${event.id}`);

async function notifyOfLineup(context, event, lineup) {
  const { now } = context;
  if (isEqual(lineup, event.lineup) || event.end <= now) return;
  const concerns = (spot) => answerOf(event, spot.id) === 'in';
  await notifyOfEvent(context, event, {
    kind: 'lineupPublished',
    topic: 'lineups',
    key: [now, lineup],
    concerns,
  });
}

export const lineupActions = {
  saveLineup: {
    schema: lineupSchema,
    reads: itsEvent,
    async run(context, { eventId, lineup }) {
      const event = await requireEvent(context, eventId, 'editLineup');
      const roster = await readRoster(context, event.teamId);
      Object.values(lineup).forEach((spotId) => requireFound(roster.find(({ id }) => id === spotId)));
      await draftRef(context, event).set({ lineup });
      if (can(context.access, event.teamId, 'manageEvents') || event.end <= context.now) return;
      await notifyOfEvent(context, event, {
        kind: 'lineupDrafted',
        topic: 'lineups',
        key: [],
        renew: true,
        concerns: managesEvents,
        link: `/events/${eventId}/lineup`,
      });
    },
  },

  publishLineup: {
    schema: lineupSchema,
    reads: itsEvent,
    async run(context, { eventId, lineup }) {
      const { db, now } = context;
      const event = requireScheduled(await requireEvent(context, eventId, 'manageEvents'));
      if (Object.keys(lineup).length === 0) throw new Refusal('events:refusal.emptyLineup');
      if (dropoutIds(lineup, event).length > 0) throw new Refusal('events:refusal.dropoutInLineup');

      const batch = db
        .batch()
        .update(db.doc(`events/${eventId}`), { lineup, lineupPublishedAt: now })
        .delete(draftRef(context, event));
      const afterCommit = await stageNews(context, batch, (teller) => notifyOfLineup(teller, event, lineup));
      await batch.commit();
      await afterCommit();
    },
  },
};
