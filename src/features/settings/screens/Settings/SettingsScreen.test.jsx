import { newUser } from '@rinkday/domain';
import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../../test/app/renderScreen.jsx';
import { SettingsScreen } from './SettingsScreen.jsx';

test.each([true, false])(
  'a phone number is offered only if the server sends SMS: %s',
  async (serverSendsSms) => {
    await renderScreen(SettingsScreen, { services: { serverSendsSms } });
    expect(screen.queryAllByText('Add a phone number')).toHaveLength(Number(serverSendsSms));
  },
);

test('a minor is offered neither Player search nor contacts for everyone', async () => {
  const user = newUser({
    id: 'zoe',
    displayName: 'Zoé Tran',
    birthDate: `${new Date().getFullYear() - 17}-01-01`,
  });
  await renderScreen(SettingsScreen, { user });
  expect(screen.getByRole('radio', { name: 'My teams' })).toBeChecked();
  expect(screen.queryByText('Available to play')).toBeNull();
  expect(screen.queryByRole('radio', { name: 'Everyone' })).toBeNull();
});
