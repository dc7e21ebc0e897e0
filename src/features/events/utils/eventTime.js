import { daysOf } from '@rinkday/domain';
import { formatAs, formatDay, formatTime } from '@shared/libs/formatTime.js';
import { i18n } from '@shared/libs/i18n.js';

export const startTimeOf = ({ start, timeZone, timeTbd }) =>
  timeTbd ? i18n.t('events:when.tbd') : formatTime(start, timeZone);

/** "21:00 – 22:15", or over several days "09:00 – Sun 10 Jan, 17:00". */
export function timeSpanOf(event) {
  if (event.timeTbd) return startTimeOf(event);
  const { end, timeZone } = event;
  const times = { start: startTimeOf(event), end: formatTime(end, timeZone), day: formatDay(end, timeZone) };
  return i18n.t(daysOf(event).length > 1 ? 'events:when.longSpan' : 'events:when.span', times);
}

/** "Toronto time" */
export const zoneNameOf = ({ timeZone }) =>
  i18n.t('events:when.zone', { city: timeZone.split('/').at(-1).replaceAll('_', ' ') });

/** "Sat 9 Jan 2027": ice is booked by the weekday. */
export const spellDay = (day) => formatAs('ccc d LLL yyyy', day, 'utc');
