import { EVENT_DAYS_LIMIT, shiftInstant } from '@rinkday/domain';
import { and, collection, doc, limit, or, orderBy, query, where } from 'firebase/firestore';

// Firestore takes no more alternatives in one query.
const TEAMS_PER_QUERY = 30;

const events = (db) => collection(db, 'events');

/** The teams' events, and those to which the spares are assigned. The rules ask for just these conditions. */
function visibleTo(teamIds, spareIds = []) {
  const alternatives = [
    ...teamIds.map((teamId) => where('teamId', '==', teamId)),
    ...spareIds.map((spotId) => where('externalSpotIds', 'array-contains', spotId)),
  ];
  return or(...alternatives.slice(0, TEAMS_PER_QUERY));
}

// The bound on `start` keeps Firestore from scanning a team's whole history for what ends later.
const endingAfter = (instant) => [
  where('start', '>', shiftInstant(instant, { days: -EVENT_DAYS_LIMIT })),
  where('end', '>', instant),
];

const byStart = (db, ...conditions) =>
  query(events(db), and(...conditions), orderBy('start'), orderBy('end'));

export const eventsFrom = (db, audience, from) => byStart(db, visibleTo(...audience), ...endingAfter(from));

export const scheduledFrom = (db, audience, from) =>
  byStart(db, visibleTo(...audience), where('status', '==', 'scheduled'), ...endingAfter(from));

export const eventsBetween = (db, audience, from, to) =>
  byStart(db, visibleTo(...audience), ...endingAfter(from), where('start', '<', to));

export const eventsEndedBy = (db, audience, instant) =>
  query(events(db), and(visibleTo(...audience), where('end', '<=', instant)), orderBy('end', 'desc'));

export const eventsOfGame = (db, teamId, gameId) =>
  query(events(db), where('teamId', '==', teamId), where('gameId', '==', gameId));

export const eventsOfSeries = (db, teamId, recurrenceId) =>
  query(events(db), where('teamId', '==', teamId), where('recurrenceId', '==', recurrenceId));

export const firstSplitOffAfter = (db, teamId, originId, instant) =>
  query(
    events(db),
    where('teamId', '==', teamId),
    where('originId', '==', originId),
    where('status', '==', 'scheduled'),
    where('start', '>', instant),
    orderBy('start'),
    limit(1),
  );

/** Two, since the latest may be the event whose lineup is being edited. */
export const lastLineups = (db, teamId) =>
  query(events(db), where('teamId', '==', teamId), orderBy('lineupPublishedAt', 'desc'), limit(2));

export const eventDoc = (db, eventId) => doc(db, 'events', eventId);

export const answerNotes = (db, eventId, [field, values]) =>
  query(collection(db, 'answerNotes'), where('eventId', '==', eventId), where(field, 'in', values));

export const lineupDraftDoc = (db, event) => doc(db, 'teams', event.teamId, 'lineupDrafts', event.id);

export const gameRequests = (db, teamIds, now) =>
  query(collection(db, 'gameRequests'), and(visibleTo(teamIds), where('end', '>', now)));

export const feedDoc = (db, uid) => doc(db, 'calendarFeeds', uid);
