import {
  answerSchema,
  can,
  idField,
  isActive,
  isAskedTo,
  isExternal,
  meansToCome,
  playingPosition,
  Refusal,
  ROSTER_LIMIT,
  signUpsCloseAt,
  withAnswer,
} from '@rinkday/domain';
import { difference, omit, uniq } from 'es-toolkit';
import { z } from 'zod';
import { recallDoc, requireFound, requirePermission, requireThat } from '../core/index.js';
import { readRoster } from '../people/index.js';
import { itsEvent, requireEvent, requireScheduled } from './eventChecks.js';
import { notifyOfEvent } from './notifyOfEvents.js';
import { noteRef, reviseSignUps } from './reviseSignUps.js';

function requireMayAnswer(context, event, spotId) {
  const { access, now } = context;
  if (!access.spotIds.includes(spotId)) requirePermission(context, event.teamId, 'manageEvents');
  if (access.teams[event.teamId]?.archived) throw new Refusal('teams:refusal.archived');
  requireScheduled(event);
  if (signUpsCloseAt(event) <= now && !can(access, event.teamId, 'manageEvents')) {
    throw new Refusal('events:refusal.closed');
  }
}

async function notifySpares(context, before, after) {
  const isCalled = ({ id }) => after.externalSpotIds.includes(id) && !before.externalSpotIds.includes(id);
  const isCalledOff = ({ id }) => meansToCome(before, id) && !meansToCome(after, id);
  const key = [context.now];
  await Promise.all([
    notifyOfEvent(context, after, { key, kind: 'calledUp', concerns: isCalled }),
    notifyOfEvent(context, after, { key, kind: 'calledOff', concerns: isCalledOff, link: '/calendar' }),
  ]);
}

export const signUpActions = {
  /** A note belongs to its answer, so an answer without one clears the last. */
  answer: {
    schema: answerSchema,
    // Only an Out is likely to be news to anyone.
    reads: ({ eventId, teamId, spotId, state }) => [
      ...itsEvent(state === 'out' ? { eventId, teamId } : { eventId }),
      `memberships/${spotId}`,
    ],
    async run(context, { eventId, spotId, state, note }) {
      const spot = requireFound(await recallDoc(context, `memberships/${spotId}`));
      await reviseSignUps(context, eventId, (event, batch) => {
        requireThat(spot.teamId === event.teamId && isAskedTo(event, spot));
        requireMayAnswer(context, event, spotId);
        const ref = noteRef(context, eventId, spotId);
        if (note) batch.set(ref, { teamId: event.teamId, eventId, spotId, note });
        else if (event.answers[spotId]) batch.delete(ref);
        return withAnswer(event, { spotId, position: playingPosition(spot), state }, context.now);
      });
    },
  },

  /** `spotIds` are all the external players who are assigned from now on. */
  assignSpares: {
    schema: z.object({ eventId: idField, spotIds: z.array(idField).max(ROSTER_LIMIT).transform(uniq) }),
    async run(context, { eventId, spotIds }) {
      const { teamId } = requireScheduled(await requireEvent(context, eventId, 'manageEvents'));
      const spares = (await readRoster(context, teamId)).filter((spot) => isActive(spot) && isExternal(spot));
      spotIds.forEach((spotId) => requireFound(spares.find(({ id }) => id === spotId)));

      const { before, after } = await reviseSignUps(context, eventId, (event) => ({
        ...event,
        externalSpotIds: spotIds,
        answers: omit(event.answers, difference(event.externalSpotIds, spotIds)),
      }));
      if (after.end > context.now) await notifySpares(context, before, after);
    },
  },
};
