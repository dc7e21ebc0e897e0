import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../dev/backend/localServer.js';
import { addGame } from '../../dev/builders/games.js';
import { foundTeam, joinTeam } from '../../dev/builders/teams.js';
import { openSettings, typeCodeSentTo } from './support/account.js';
import { expect, test } from './support/fixtures.js';

test('Acceptance 12, privacy: with the name hidden, another team’s user sees only initials', async ({
  server,
  openPhone,
}) => {
  const team = await foundTeam(await server.signUp({ displayName: 'Kai van der Meer' }));
  const rivals = await foundTeam(await server.signUp(), { name: 'Rusty Blades' });
  const rival = await openPhone(rivals.admin, `/teams/${team.id}/players/${team.admin.spotId}`);
  await expect(rival.role('heading', 'Kai van der Meer')).toBeVisible();

  const kai = await openPhone(team.admin);
  await openSettings(kai);
  await kai.tap(/^Hide name/, 'switch');

  await expect(rival.role('heading', 'K. M.')).toBeVisible();
  await rival.page.goto(`/people/${team.admin.id}`);
  await expect(rival.role('heading', 'K. M.')).toBeVisible();
  await expect(rival.page.locator('body')).not.toContainText(/Meer|@example/);
});

test('an available player is found by city and position, and can be written to', async ({
  server,
  openPhone,
}) => {
  const district = randomUUID().slice(0, 8);
  for (const [displayName, position] of [
    ['Maude Gagnon', 'G'],
    ['Owen Marsh', 'D'],
  ]) {
    const { id, call } = await server.signUp({ displayName, position, city: `Montréal ${district}` });
    await call('accounts.updatePrivacy', { userId: id, availableForHire: true });
  }
  const phone = await openPhone(await server.signUp(), '/teams');
  await phone.tap(/^Player search/);
  await phone.type('City', `nowhere ${district}`);
  await expect(phone.text('No players found')).toBeVisible();
  await phone.type('City', `MONTREAL ${district}`);
  await expect(phone.text('Owen Marsh')).toBeVisible();
  await phone.tap('Goalie', 'radio');
  await expect(phone.text('Owen Marsh')).toBeHidden();

  await phone.tap('Message Maude Gagnon');
  await expect(phone.button('Maude Gagnon')).toBeVisible();
  await expect(phone.role('textbox', 'Message')).toBeVisible();
});

test('preferences are saved, and a privacy switch that cannot be saved goes back', async ({
  server,
  openPhone,
}) => {
  const person = await server.signUp();
  const phone = await openPhone(person, '/settings');
  await phone.tap('Light', 'radio');
  await phone.tap('Notifications');
  await phone.tap(/^Chat/, 'switch');
  const stored = async () => (await server.db.doc(`users/${person.id}`).get()).data();
  await expect.poll(stored).toMatchObject({ theme: 'light', notify: { chat: false, money: true } });

  await phone.tap('Back');
  await phone.setOffline(true);
  await phone.tap(/^Hide name/, 'switch');
  await expect(phone.text(/Can't reach Rinkday/)).toBeVisible();
  await expect(phone.role('switch', /^Hide name/)).not.toBeChecked();
});

test('signing out with unsynced scoring warns first', async ({ server, openPhone }) => {
  const home = await foundTeam(await server.signUp());
  const game = await addGame(server, { home });
  const phone = await openPhone(home.admin, `/games/${game.id}/scoring`);
  await expect(phone.role('radio', 'Home · Ice Owls')).toBeVisible();
  await phone.setOffline(true);
  await phone.tap('Start game');
  await phone.tap(/^Shot, Ice Owls/);
  await phone.tap('Back');

  await openSettings(phone);
  await phone.tap('Sign out');
  await expect(phone.role('dialog', "Your scoring hasn't synced")).toBeVisible();
  await phone.tap('Stay signed in');
  await expect(phone.role('heading', 'Settings')).toBeVisible();
});

test('signing out with an unsent message warns first', async ({ server, openPhone }) => {
  const team = await foundTeam(await server.signUp());
  const phone = await openPhone(team.admin, `/teams/${team.id}?tab=chat`);
  await phone.type('Message', 'Running late');
  await phone.setOffline(true);
  await phone.tap('Send');
  await phone.tap('Back');

  await openSettings(phone);
  await phone.tap('Sign out');
  await expect(phone.role('dialog', 'You have unsent messages')).toBeVisible();
});

const PROOFS = {
  'the password': (phone) => phone.type('Password', TEST_PASSWORD),
  async 'a code'(phone, email) {
    await phone.tap('E-mail me a code instead');
    await typeCodeSentTo(phone, email, 'delete your account');
  },
};

for (const [proof, give] of Object.entries(PROOFS)) {
  test(`an account is deleted with ${proof}`, async ({ server, openPhone }) => {
    const leaver = await joinTeam(await foundTeam(await server.signUp()), await server.signUp());
    const phone = await openPhone(leaver, '/settings/delete-account');
    await phone.type('Password', 'not-my-password');
    await phone.tap('Delete my account');
    await expect(phone.text("That isn't your password.")).toBeVisible();

    await give(phone, leaver.email);
    await phone.tap('Delete my account');
    await phone.tap('Delete for good');
    await expect(phone.text('Your account has been deleted')).toBeVisible();
    await expect(phone.button('Create account')).toBeVisible();
    await expect(server.auth.getUser(leaver.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });
}
