import { scheduleEvent } from '../../dev/builders/events.js';
import { addChild } from '../../dev/builders/family.js';
import { foundTeam, inviteTo, joinTeam } from '../../dev/builders/teams.js';
import { typeCodeSentTo } from './support/account.js';
import { expect, freshEmail, test } from './support/fixtures.js';

const bornYearsAgo = (years) => `1 Jan ${new Date().getFullYear() - years}`;
const answer = (phone, child, name) => phone.role('radiogroup', child).getByRole('radio', { name });

test('a parent adds a second child from an invite, and answers for each in turn', async ({
  server,
  openPhone,
}) => {
  const team = await foundTeam(await server.signUp(), { name: 'Owlets', adult: false });
  const guardian = await server.signUp({ displayName: 'Camille Tran' });
  await joinTeam(team, await addChild(guardian), { guardian });
  await scheduleEvent(server, team);

  const phone = await openPhone(guardian, `/invite/${(await inviteTo(team)).code}`);
  await expect(phone.role('radio', 'Zoé Tran Already on this team')).toBeDisabled();
  await phone.tap('Join team');
  await expect(phone.text('Choose who is joining.')).toBeVisible();
  await phone.tap('Add a child');
  await phone.type('Full name', 'Léo Tran');
  await phone.type('Birth date', bornYearsAgo(8));
  await phone.tap('Add child');
  await expect(phone.role('radio', 'Léo Tran')).toBeChecked();
  await phone.tap('Join team');
  await expect(phone.button(/Léo Tran/)).toBeVisible();
  await phone.tap('Back');

  await answer(phone, 'Léo', 'In').click();
  await expect(answer(phone, 'Zoé', 'In')).toBeHidden();
  await phone.tap('Acting profile: Léo');
  await phone.tap('Zoé Tran', 'radio');
  await answer(phone, 'Zoé', 'Out').click();

  const otherPhone = await openPhone(guardian);
  await expect(otherPhone.button('Acting profile: Camille')).toBeVisible();
  await expect(answer(otherPhone, 'Léo', 'In')).toBeChecked();
  await expect(answer(otherPhone, 'Zoé', 'Out')).toBeChecked();
});

test('a second guardian joins by the shared link, and hands the profile over', async ({
  server,
  openPhone,
}) => {
  const parent = await server.signUp();
  const child = await addChild(parent, { birthDate: bornYearsAgo(17) });
  const first = await openPhone(parent, `/family/${child.id}`);
  const { content } = await first.share(/^Invite a second guardian/);

  const second = await openPhone(
    await server.signUp({ displayName: 'Minh Tran' }),
    /http\S+/.exec(content)[0],
  );
  await second.tap('Become a guardian');
  await expect(first.button('Minh Tran')).toBeVisible();

  const email = freshEmail();
  await second.tap(/^Zoé Tran/);
  await second.tap(/^Hand the profile over/);
  await second.type("Zoé's e-mail", email);
  await second.tap('Send code');
  await typeCodeSentTo(second, email, 'take over');
  await second.tap('Hand over');
  await expect(first.text(/^Zoé has an account/)).toBeVisible();
  expect((await server.auth.getUserByEmail(email)).uid).toBe(child.id);
});

test('a parent renames a child, then deletes the profile', async ({ server, openPhone }) => {
  const parent = await server.signUp();
  await addChild(parent);
  const phone = await openPhone(parent, '/family');
  await phone.tap(/^Zoé Tran/);
  await phone.tap('Edit profile');
  await phone.type('Full name', 'Zoey Tran');
  await phone.tap('Save');
  await expect(phone.role('heading', 'Zoey Tran')).toBeVisible();

  await phone.tap('Delete this profile');
  await phone.tap('Delete');
  await expect(phone.text('Does your child play?')).toBeVisible();
});
