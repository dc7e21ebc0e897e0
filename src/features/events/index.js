import { PhoneCalendarKeeper } from './components/PhoneCalendarKeeper.js';
import strings from './locales/en.json';
import { CalendarFeedScreen } from './screens/CalendarFeed/CalendarFeedScreen.jsx';
import { EventScreen } from './screens/Event/EventScreen.jsx';
import { EditEventScreen } from './screens/EventForm/EditEventScreen.jsx';
import { NewEventScreen } from './screens/EventForm/NewEventScreen.jsx';
import { LineupScreen } from './screens/Lineup/LineupScreen.jsx';

export { deviceCalendar } from './adapters/deviceCalendar.js';
export { ComingUp } from './components/ComingUp.jsx';
export { EventsTab } from './components/EventsTab.jsx';
export { NextEvent } from './components/NextEvent.jsx';
export { useEventName } from './hooks/useEventName.js';
export { CalendarScreen } from './screens/Calendar/CalendarScreen.jsx';
export { eventQueries } from './services/eventQueries.js';

export const eventsFeature = {
  name: 'events',
  strings,
  routes: [
    { name: 'NewEvent', path: 'new-event', component: NewEventScreen },
    { name: 'Event', path: 'events/:eventId', component: EventScreen },
    { name: 'EditEvent', path: 'events/:eventId/edit', component: EditEventScreen },
    { name: 'Lineup', path: 'events/:eventId/lineup', component: LineupScreen },
    { name: 'CalendarFeed', path: 'calendar-feed', component: CalendarFeedScreen },
  ],
  Background: PhoneCalendarKeeper,
};
