import { FORMAT_VERSION, inZone, toInstant } from '../common/index.js';

export const EVENT_TYPES = ['practice', 'game', 'friendly', 'tournament', 'camp'];

/** Queries rely on it: whatever is still going on began at most this long ago. */
export const EVENT_DAYS_LIMIT = 31;

export const USUAL_EVENT_LENGTH = { hours: 1 };

export const hasGame = ({ type }) => type === 'game' || type === 'friendly';
export const isCancelled = ({ status }) => status === 'cancelled';

/** Whole days count on the wall clock, so "a day before 21:00" is 21:00 also when the clocks change. */
function deadlineOf({ start, timeZone, deadlineHours }) {
  if (deadlineHours === null) return null;
  const lead = { days: Math.floor(deadlineHours / 24), hours: deadlineHours % 24 };
  return toInstant(inZone(start, timeZone).minus(lead));
}

/**
 * An `events` document. `fields` has at least id, teamId, type, start, end and timeZone.
 * The deadline follows the start, and an event whose time is to be decided lasts until its day ends.
 * A cancelled event may be `hidden`: it is in no list then, and still opens from its notification.
 */
export function newEvent(fields) {
  const event = {
    format: FORMAT_VERSION,
    title: null,
    timeTbd: false,
    rink: null,
    note: null,
    status: 'scheduled',
    opponentTeamId: null,
    opponentName: null,
    invitedTeamId: null,
    declined: false,
    isHome: true,
    gameId: null,
    result: null,
    seasonId: null,
    recurrenceId: null,
    occurrence: null,
    deadlineHours: null,
    remindAt: null,
    capacity: null,
    goalieCapacity: null,
    answers: {},
    externalSpotIds: [],
    lineup: null,
    lineupPublishedAt: null,
    revision: 0,
    ...fields,
  };
  const end = event.timeTbd ? toInstant(inZone(event.start, event.timeZone).endOf('day')) : event.end;
  return { ...event, end, deadline: deadlineOf(event), ...(event.hidden && { hidden: isCancelled(event) }) };
}

/** From then on the sign-ups are a record of who came. */
export const underWayAt = (event) => (event.timeTbd ? event.end : event.start);

export const isOnNow = (event, now) =>
  !isCancelled(event) && !event.result && underWayAt(event) <= now && now < event.end;

export const signUpsCloseAt = (event) => event.deadline ?? underWayAt(event);

/** "vs Rusty Blades", the title or the type. `t` knows `name.home`, `name.away` and `type.*`. */
export function eventName(event, t) {
  if (event.title) return event.title;
  if (!event.opponentName) return t(`type.${event.type}`);
  return t(event.isHome === false ? 'name.away' : 'name.home', { opponent: event.opponentName });
}
