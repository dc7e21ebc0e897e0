import strings from './locales/en.json';
import { PlayerSearchScreen } from './screens/PlayerSearch/PlayerSearchScreen.jsx';

export { AvailabilitySwitch } from './components/AvailabilitySwitch.jsx';
export { CallRow, ContactCard, EmailRow } from './components/ContactCard.jsx';
export { SpotContacts } from './components/SpotContacts.jsx';

export const peopleFeature = {
  name: 'people',
  strings,
  routes: [{ name: 'PlayerSearch', path: 'players', component: PlayerSearchScreen }],
};
