import { AlertRaiser } from './components/AlertRaiser.js';
import strings from './locales/en.json';
import { NotificationsScreen } from './screens/Notifications/NotificationsScreen.jsx';

export { NotificationBell } from './components/NotificationBell.jsx';
export { AlertsOffNotice } from './components/AlertsOffNotice.jsx';
export { useReadOnSight } from './hooks/useReadOnSight.js';

export const notificationsFeature = {
  name: 'notifications',
  strings,
  routes: [{ name: 'Notifications', path: 'notifications', component: NotificationsScreen }],
  Background: AlertRaiser,
};
