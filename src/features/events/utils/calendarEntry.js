import { calendarTitle } from '@rinkday/domain';
import { i18n } from '@shared/libs/i18n.js';

export const calendarEntryOf = (event, team) => ({
  title: calendarTitle(event, team, i18n.getFixedT(null, 'events')),
  startDate: event.start,
  endDate: event.end,
  timeZone: event.timeZone,
  location: event.rink ?? '',
  notes: event.note ?? '',
});
