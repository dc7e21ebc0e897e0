import { newUser } from '@rinkday/domain';
import { screen, userEvent } from '@testing-library/react-native';
import { renderScreen } from '../../../../../test/app/renderScreen.jsx';
import { ChangePasswordScreen } from '../ChangePassword/ChangePasswordScreen.jsx';
import { PhoneNumberScreen } from '../PhoneNumber/PhoneNumberScreen.jsx';
import { SettingsScreen } from './SettingsScreen.jsx';

test.each([
  [true, 'Send code', 'accounts.requestCode'],
  [false, 'Save number', 'accounts.saveContactPhone'],
])(
  'a phone number is proved by a code only if the server sends SMS: %s',
  async (serverSendsSms, name, action) => {
    const { callServer } = await renderScreen(PhoneNumberScreen, {
      services: { serverSendsSms, callServer: jest.fn(() => new Promise(() => {})) },
    });
    await userEvent.paste(screen.getByLabelText('Phone number'), '+1 416 555 0123');
    await userEvent.press(screen.getByRole('button', { name }));
    expect(callServer.mock.calls).toMatchObject([[action, { address: '+1 416 555 0123' }]]);
  },
);

test('someone who never had a password sets one with a mailed code, and stays signed in', async () => {
  const email = 'liam@example.test';
  const { callServer, auth } = await renderScreen(ChangePasswordScreen, {
    user: newUser({ id: 'liam', email, provenEmail: email }),
    services: {
      callServer: jest.fn().mockResolvedValue({ token: 'fresh' }),
      auth: { signInWithToken: jest.fn(() => new Promise(() => {})) },
    },
  });
  await userEvent.press(screen.getByRole('button', { name: 'E-mail me a code instead' }));
  await userEvent.paste(await screen.findByLabelText('Code'), 'abcd 2345');
  await userEvent.paste(screen.getByLabelText('New password'), 'five-hole-9');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(callServer.mock.calls).toEqual([
    ['accounts.requestCode', { purpose: 'password', address: email }],
    ['accounts.resetPassword', { address: email, code: 'ABCD2345', password: 'five-hole-9' }],
  ]);
  expect(auth.signInWithToken).toHaveBeenCalledWith('fresh');
});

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
