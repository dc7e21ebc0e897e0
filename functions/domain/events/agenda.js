import { dayOf, inZone, shiftDay } from '../common/index.js';
import { answerOf } from './attendance.js';
import { eventName, isCancelled } from './event.js';

const NIGHT_ENDS_AT_HOUR = 5;

/** The days on which a calendar shows the event. Ice time that runs past midnight belongs to its evening. */
export function daysOf({ start, end, timeZone }) {
  const last = inZone(end, timeZone).minus({ hours: NIGHT_ENDS_AT_HOUR }).toISODate();
  const days = [dayOf(start, timeZone)];
  while (days.at(-1) < last) days.push(shiftDay(days.at(-1), { days: 1 }));
  return days;
}

/** Of a family's `{ event, players }`, the ids of the events that overlap while someone may go to both. */
export function clashingIds(entries) {
  const allAreOut = ({ event, players }) =>
    players.length > 0 && players.every(({ id }) => answerOf(event, id) === 'out');
  const events = entries
    .filter((entry) => !isCancelled(entry.event) && !entry.event.timeTbd && !allAreOut(entry))
    .map(({ event }) => event);
  const clashes = (a) => events.some((b) => a !== b && a.start < b.end && b.start < a.end);
  return new Set(events.filter(clashes).map(({ id }) => id));
}

/** How the event is named in another calendar. `t` knows `entry.*`, and what `eventName` needs. */
export function calendarTitle(event, team, t) {
  const kind = event.opponentName && !event.title ? 'game' : 'other';
  const title = t(`entry.${kind}`, { team: team.name, event: eventName(event, t) });
  if (isCancelled(event)) return t('entry.cancelled', { title });
  return event.timeTbd ? t('entry.tbd', { title }) : title;
}
