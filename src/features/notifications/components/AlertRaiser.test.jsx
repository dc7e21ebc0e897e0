import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { requestPermissionsAsync, scheduleNotificationAsync } from 'expo-notifications';
import { AppState } from 'react-native';
import { createDeviceAlerts } from '@shared/adapters/deviceAlerts.js';
import { renderScreen } from '../../../../test/app/renderScreen.jsx';
import { NotificationsScreen } from '../screens/Notifications/NotificationsScreen.jsx';
import { notificationKeys } from '../services/notificationKeys.js';
import { AlertRaiser } from './AlertRaiser.js';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler() {},
  setNotificationChannelAsync: async () => null,
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

const news = (text, fields) => ({
  id: text,
  text,
  topic: 'schedule',
  link: '/calendar',
  aboutIds: [],
  alert: true,
  readAt: null,
  createdAt: '2999-01-01T00:00:00.000Z',
  ...fields,
});
const unread = [
  news('Cancelled'),
  news('Toggled off', { alert: false }),
  news('Old', { createdAt: '2020-01-01T00:00:00.000Z' }),
];

function renderWithPermission(granted) {
  scheduleNotificationAsync.mockClear();
  requestPermissionsAsync.mockResolvedValue({ granted });
  const Both = () => (
    <>
      <AlertRaiser />
      <NotificationsScreen />
    </>
  );
  return renderScreen(Both, {
    access: { spotIds: ['spot'] },
    services: { push: createDeviceAlerts(), openSettings: jest.fn() },
    data: [
      [notificationKeys.unread(), unread],
      [[...notificationKeys.latest(), { length: 30 }], unread],
    ],
  });
}

test('only news that the server flagged while the app runs raises an alert', async () => {
  await renderWithPermission(true);
  await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalled());
  expect(scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { body: 'Cancelled', data: { link: '/calendar' } } }],
  ]);
});

test('with permission denied, the list still works, and alerts start once the settings allow them', async () => {
  const { openSettings } = await renderWithPermission(false);
  await userEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  expect(scheduleNotificationAsync).not.toHaveBeenCalled();

  requestPermissionsAsync.mockResolvedValue({ granted: true });
  const [, onAppState] = AppState.addEventListener.mock.lastCall;
  act(() => onAppState('active'));
  await waitFor(() => expect(scheduleNotificationAsync).toHaveBeenCalled());
  expect(screen.queryByText(/Alerts are off/)).toBeNull();
});
