import { dayOf, inZone, shiftDay } from '@rinkday/domain';
import { getCalendars } from 'expo-localization';
import { i18n } from './i18n.js';

// `moment` is an instant, or a plain day. With no `timeZone`, it is shown in the phone's.

export const deviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';

export const uses24HourClock = getCalendars()[0].uses24hourClock ?? true;

/** `pattern` is in luxon's tokens. */
export const formatAs = (pattern, moment, timeZone) =>
  inZone(moment, timeZone).toFormat(pattern, { locale: 'en-US' });

export const formatTime = (moment, timeZone) =>
  formatAs(uses24HourClock ? 'HH:mm' : 'h:mm a', moment, timeZone);

/** "Sat 9 Jan" */
export const formatDay = (moment, timeZone) => formatAs('ccc d LLL', moment, timeZone);

/** "9 Jan 2027" */
export const formatDate = (moment, timeZone) => formatAs('d LLL yyyy', moment, timeZone);

/** "Today", "Tomorrow", "Yesterday", or the day, with its year if that is another. */
export function formatNearDay(moment, now, timeZone) {
  const [day, today] = [dayOf(moment, timeZone), dayOf(now, timeZone)];
  if (day === today) return i18n.t('time.today');
  if (day === shiftDay(today, { days: 1 })) return i18n.t('time.tomorrow');
  if (day === shiftDay(today, { days: -1 })) return i18n.t('time.yesterday');
  return day.slice(0, 4) === today.slice(0, 4) ? formatDay(day) : formatDate(day);
}

export function formatAgo(instant, now) {
  const minutes = Math.floor((Date.parse(now) - Date.parse(instant)) / 60_000);
  if (minutes < 1) return i18n.t('time.justNow');
  if (minutes < 60) return i18n.t('time.minutesAgo', { count: minutes });
  if (minutes < 24 * 60) return i18n.t('time.hoursAgo', { count: Math.floor(minutes / 60) });
  return formatNearDay(instant, now);
}
