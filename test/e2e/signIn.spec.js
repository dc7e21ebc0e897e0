import { TEST_PASSWORD } from '../../dev/backend/localServer.js';
import { expect, freshEmail, test } from './support/fixtures.js';
import { openSettings, typeCodeSentTo } from './support/account.js';

const NEW_PASSWORD = 'five-hole-9';

async function tryPassword(phone, email, password) {
  await phone.type('E-mail', email);
  await phone.type('Password', password);
  await phone.tap('Sign in');
}

test('a code by e-mail signs the owner in, and whoever registered the address out', async ({
  server,
  openPhone,
}) => {
  const { email } = await server.signUp();
  const squatter = await openPhone({ email });
  const owner = await openPhone(null, '/sign-in/code');
  await owner.type('E-mail or phone number', email);
  await owner.tap('Send code');
  await owner.type('Code', 'AAAA AAAA');
  await owner.tap('Sign in');
  await expect(owner.text('That code is wrong, used or expired.')).toBeVisible();

  await typeCodeSentTo(owner, email, 'sign in');
  await owner.tap('Sign in');
  await expect(owner.text(/This is your first code/)).toBeVisible();
  await owner.type('Password', NEW_PASSWORD);
  await owner.tap('Sign in');
  await expect(owner.button('Acting profile: Sam')).toBeVisible();

  await squatter.tap('Sign in');
  await tryPassword(squatter, email, TEST_PASSWORD);
  await expect(squatter.text("That e-mail and password don't match.")).toBeVisible();
});

test('a number proved in Settings signs in by SMS', async ({ server, openPhone }) => {
  const number = `+1416${String(Date.now()).slice(-7)}`;
  const phone = await openPhone(await server.signUp(), '/settings');
  await phone.tap('Add a phone number');
  await phone.type('Phone number', number);
  await phone.tap('Send code');
  await typeCodeSentTo(phone, `${number}@sms.test`, 'add this number');
  await phone.tap('Save number');
  await phone.tap('Sign out');
  await phone.role('dialog', 'Sign out?').getByRole('button', { name: 'Sign out' }).click();

  await phone.tap('Sign in');
  await phone.tap('Sign in with a code');
  await phone.type('E-mail or phone number', number.replace('+1416', '001 (416) '));
  await phone.tap('Send code');
  await typeCodeSentTo(phone, `${number}@sms.test`, 'sign in');
  await phone.tap('Sign in');
  await expect(phone.button('Acting profile: Sam')).toBeVisible();
});

test('a password is reset by mail and changed in Settings, and signing out erases the phone', async ({
  server,
  openPhone,
}) => {
  const { email } = await server.signUp({ displayName: 'Dana Voss' });
  const phone = await openPhone(null);
  const saved = () => phone.page.evaluate(() => JSON.stringify(localStorage));
  await phone.tap('Sign in');
  await phone.type('E-mail', email);
  await phone.tap('Forgot your password?');
  await phone.tap('Send code');
  await typeCodeSentTo(phone, email, 'set a new password');
  await phone.type('New password', NEW_PASSWORD);
  await phone.tap('Save and sign in');

  await openSettings(phone);
  await phone.tap('Change password');
  await phone.type('Current password', NEW_PASSWORD);
  await phone.type('New password', 'bar-down-88');
  await phone.tap('Save');
  await phone.tap('Sign out');
  expect(await saved()).toContain('Dana Voss');
  await phone.role('dialog', 'Sign out?').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(saved).not.toMatch(new RegExp(`Dana Voss|${email}`));

  await phone.tap('Sign in');
  await tryPassword(phone, email, 'bar-down-88');
  await expect(phone.button('Acting profile: Dana')).toBeVisible();
});

test('someone under 16 is told to ask a parent, and leaves no account', async ({ server, openPhone }) => {
  const email = freshEmail();
  const phone = await openPhone(null);
  await phone.signUp({ email, displayName: 'Zoé Tran', birthDate: `9 May ${new Date().getFullYear() - 12}` });
  await phone.tap("Yes, that's me");
  await expect(phone.role('dialog', 'Ask a parent')).toBeVisible();
  await expect(server.auth.getUserByEmail(email)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});
