import { countBy, sortBy } from 'es-toolkit/array';
import { z } from 'zod';
import { idField, lineField, optionalField, Refusal } from '../common/index.js';
import { isActive, isExternal, isGoalie } from '../teams/index.js';
import { isCancelled, underWayAt } from './event.js';

// `event.answers` maps a spot's id to { state, position, turn, updatedAt }. A spot with no entry is pending.

export const answerSchema = z.object({
  eventId: idField,
  teamId: idField.optional(),
  spotId: idField,
  state: z.enum(['in', 'waiting', 'out']),
  note: optionalField(lineField(140)),
});

export const answerOf = (event, spotId) => event.answers[spotId]?.state ?? 'pending';

export const meansToCome = (event, spotId) => ['in', 'waiting'].includes(answerOf(event, spotId));

/** In the order in which they gave that answer. */
export const spotIdsAnswering = ({ answers }, state) =>
  sortBy(
    Object.entries(answers).filter(([, answer]) => answer.state === state),
    [([, { turn }]) => turn],
  ).map(([spotId]) => spotId);

export const attendeeIds = (event) => spotIdsAnswering(event, 'in');

/** 1 for the first in line. */
export const placeInLine = (event, spotId) => spotIdsAnswering(event, 'waiting').indexOf(spotId) + 1;

export const playingPosition = (spot) => (isGoalie(spot) ? 'G' : spot.position);

/** How many are in, as { F, D, G }. */
export const headcountOf = (event) => ({
  F: 0,
  D: 0,
  G: 0,
  ...countBy(attendeeIds(event), (spotId) => event.answers[spotId].position),
});

/** The team's players are asked to every event, and an external player only when assigned. */
export const isAskedTo = (event, spot) =>
  isActive(spot) && (isExternal(spot) ? event.externalSpotIds.includes(spot.id) : spot.plays);

export const pendingSpots = (event, roster) =>
  roster.filter((spot) => isAskedTo(event, spot) && answerOf(event, spot.id) === 'pending');

/** Infinity without a limit. Once goalie places are capped, `capacity` counts the skaters alone. */
export function openPlaces(event, position) {
  const { F, D, G } = headcountOf(event);
  const left = (limit, taken) => Math.max((limit ?? Infinity) - taken, 0);
  if (event.goalieCapacity === null) return left(event.capacity, F + D + G);
  return position === 'G' ? left(event.goalieCapacity, G) : left(event.capacity, F + D);
}

/** Gives open places to those who wait, in turn. Once the event is under way nobody moves up. */
export function withWaitlistAdmitted(event, now) {
  if (isCancelled(event) || underWayAt(event) <= now) return event;
  return spotIdsAnswering(event, 'waiting').reduce((current, spotId) => {
    const answer = current.answers[spotId];
    if (openPlaces(current, answer.position) === 0) return current;
    return {
      ...current,
      answers: { ...current.answers, [spotId]: { ...answer, state: 'in', updatedAt: now } },
    };
  }, event);
}

/** The event after one spot's answer. Refuses an "in" for which there is no place. */
export function withAnswer(event, { spotId, position, state }, now) {
  const current = answerOf(event, spotId);
  if (state === current || (state === 'waiting' && current === 'in')) return event;
  if (state === 'in' && openPlaces(event, position) === 0) throw new Refusal('events:refusal.full');

  const turn = Math.max(0, ...Object.values(event.answers).map((answer) => answer.turn)) + 1;
  const answers = { ...event.answers, [spotId]: { state, position, turn, updatedAt: now } };
  return withWaitlistAdmitted({ ...event, answers }, now);
}

export const admittedSpotIds = (before, after) =>
  spotIdsAnswering(before, 'waiting').filter((spotId) => answerOf(after, spotId) === 'in');
