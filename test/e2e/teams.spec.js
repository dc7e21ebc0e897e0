import { addSpot, foundTeam, inviteTo, joinTeam } from '../../dev/builders/teams.js';
import { expect, findInMail, freshEmail, test } from './support/fixtures.js';
import { readQrCode } from './support/readQrCode.js';

test('Acceptance 1, new team: its creator is in the roster as admin', async ({ openPhone }) => {
  const phone = await openPhone(null);
  await phone.signUp({ email: freshEmail(), displayName: 'Dana Voss' });
  await phone.tap('Create your first team');
  await phone.type('Team name', 'Ice Owls');
  await expect(phone.role('textbox', 'Abbreviation')).toHaveValue('OWL');
  await phone.button('Create team').dblclick();

  await expect(phone.role('heading', 'Ice Owls')).toBeVisible();
  await expect(phone.button('Dana Voss Admin')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Teams', 'tab');
  await expect(phone.button(/Ice Owls/)).toHaveCount(1);
});

test('Acceptance 2, invite: the invitee opens the mailed link, signs up and joins as coach', async ({
  server,
  openPhone,
}) => {
  const team = await foundTeam(await server.signUp());
  const email = freshEmail();
  const admin = await openPhone(team.admin, `/teams/${team.id}`);
  await admin.tap('Invite');
  await admin.type('E-mail address', email.toUpperCase());
  await admin.tap('Coach', 'radio');
  await admin.tap('Send invite');

  const invitee = await openPhone(null, await findInMail(email, /http\S+/));
  await expect(invitee.text(/You've been invited/)).toBeVisible();
  await invitee.page.reload();
  await invitee.signUp({ email, displayName: 'Marek Novak' });
  await invitee.tap('Join team');

  await expect(invitee.button('Marek Novak Coach')).toBeVisible();
  await expect(admin.button('Marek Novak Coach')).toBeVisible();
  await expect(invitee.button('Invite')).toBeHidden();
});

test('a form that is refused or offline says why and keeps what was typed', async ({ server, openPhone }) => {
  const phone = await openPhone(await server.signUp(), '/new-team');
  await phone.type('Team name', 'Ice Owls');
  await phone.type('Abbreviation', 'OWLS27');
  await phone.tap('Create team');
  await expect(phone.text('Use at most 4 characters.')).toBeVisible();

  await phone.type('Abbreviation', 'owls');
  await phone.setOffline(true);
  await phone.tap('Create team');
  await expect(phone.text(/Can't reach Rinkday/)).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Keep editing');

  await phone.setOffline(false);
  await phone.page.route('**/rinkday-teams', (route) => route.abort(), { times: 1 });
  await expect(phone.text(/^Offline/)).toBeHidden();
  await Promise.all([phone.page.waitForEvent('requestfailed'), phone.tap('Create team')]);
  await expect(phone.text(/Can't reach Rinkday/)).toBeVisible();

  await phone.tap('Create team');
  await expect(phone.role('heading', 'Ice Owls')).toBeVisible();
});

test('a mistyped or used code says which, and a good one claims its spot', async ({ server, openPhone }) => {
  const team = await foundTeam(await server.signUp());
  const { spotId } = await addSpot(team, { typedName: 'Tall Kai', jersey: 19 });
  const [used, good, other] = await Promise.all([
    inviteTo(team),
    inviteTo(team, { spotId }),
    server.signUp(),
  ]);
  await other.call('teams.redeemInvite', { code: used.code, forUserId: other.id });

  const phone = await openPhone(await server.signUp({ displayName: 'Kai Meer' }), '/join');
  async function enter(code) {
    await phone.type('Invite code', code);
    await phone.tap('Find team');
  }
  await enter('abcd 1234');
  await expect(phone.text(/No team invite has this code/)).toBeVisible();
  await enter(used.code);
  await expect(phone.text(/already been used/)).toBeVisible();
  await enter(good.code.toLowerCase());
  await phone.tap('Join team');
  await expect(phone.button('19 Kai Meer')).toBeVisible();
});

test('an admin adds, edits and removes players, and a removed one loses the team at once', async ({
  server,
  openPhone,
}) => {
  const team = await foundTeam(await server.signUp());
  const jules = await joinTeam(team, await server.signUp({ displayName: 'Jules Roy' }), { jersey: 11 });
  const admin = await openPhone(team.admin, `/teams/${team.id}`);
  const player = await openPhone(jules, '/teams');

  await admin.tap('Add player');
  await admin.type('Name', 'Ken Ito');
  await admin.type('Number', '11');
  await expect(admin.text('Jules Roy already wears 11.')).toBeVisible();
  await admin.type('Number', '9');
  await admin.tap('Save');
  await admin.tap('Add another');
  await admin.type('Name', 'Ana Lind');
  await admin.tap('Save');
  await expect(admin.button('9 Ken Ito No account')).toBeVisible();
  await expect(admin.button('Ana Lind No account')).toBeVisible();

  await admin.tap('11 Jules Roy');
  await admin.tap('Edit player');
  await admin.tap('Captain', 'checkbox');
  await admin.tap('Save');
  await expect(player.button('Ice Owls Captain')).toBeVisible();

  await admin.tap('More options');
  await admin.tap('Remove from team');
  await admin.tap('Remove from team');
  await expect(player.text('No teams yet')).toBeVisible();
});

test('the team link takes requests, which an admin approves into a spot', async ({ server, openPhone }) => {
  const team = await foundTeam(await server.signUp());
  await addSpot(team, { typedName: 'Lucy D', jersey: 22 });
  const admin = await openPhone(team.admin, `/teams/${team.id}`);
  await admin.tap('More options');
  await admin.tap('Team link');
  await admin.tap('Create the link');
  const link = await readQrCode(admin.role('img', 'QR code of the team link'));

  const joiner = await openPhone(await server.signUp({ displayName: 'Luz Diaz' }), link);
  await joiner.tap('Ask to join');
  await expect(joiner.text('Waiting for approval')).toBeVisible();

  await admin.tap('Back');
  await admin.tap('Approve');
  await admin.tap('22 Lucy D');
  await expect(joiner.button('Ice Owls Player')).toBeVisible();
  await joiner.tap('Notifications, 1 unread');
  await joiner.tap(/Your request to join Ice Owls was approved/);
  await expect(joiner.button('22 Luz Diaz')).toBeVisible();
});

test('an invite goes to the share sheet, and can be revoked', async ({ server, openPhone }) => {
  const team = await foundTeam(await server.signUp());
  const phone = await openPhone(team.admin, `/teams/${team.id}`);
  await phone.tap('Invite');
  await phone.tap('WhatsApp', 'radio');
  await phone.type('Phone number', '416 555 0123');
  await phone.share('Share invite');
  await phone.tap('More options');
  expect((await phone.standIns()).shared).toMatchObject([
    { content: expect.stringMatching(/Join Ice Owls.*\/invite\/\w{8}/) },
  ]);

  await phone.tap('Pending invites');
  await phone.tap('Options for the invite to 416 555 0123');
  await phone.tap('Revoke');
  await expect(phone.text('No pending invites')).toBeVisible();
});

test('a team gets a logo and a time zone, and is archived and restored', async ({ server, openPhone }) => {
  const team = await foundTeam(await server.signUp());
  const phone = await openPhone(team.admin, `/teams/${team.id}`);
  await phone.tap('More options');
  await phone.tap('Edit team');
  await phone.pickFile('Choose an image', 'assets/icon.png');
  await expect(phone.button('Change image')).toBeVisible();
  await phone.tap(/^Time zone/);
  await phone.type('Search', 'PRAGUE');
  await phone.tap(/^Prague/, 'radio');
  await phone.tap('Save');

  await phone.tap('More options');
  expect((await server.db.doc(`teams/${team.id}`).get()).data()).toMatchObject({
    timeZone: 'Europe/Prague',
    logoKey: expect.any(String),
  });
  await phone.tap('Archive team');
  await phone.tap('Archive team');
  await expect(phone.button('Add player')).toBeHidden();
  await phone.tap('Restore');
  await expect(phone.button('Add player')).toBeVisible();
});

test('with no server in reach, the app opens on what it has saved', async ({ server, openPhone }) => {
  const team = await foundTeam(await server.signUp({ displayName: 'Dana Voss' }));
  const phone = await openPhone(team.admin, `/teams/${team.id}`);
  await expect(phone.button('Dana Voss Admin')).toBeVisible();

  await phone.setServerReachable(false);
  await phone.page.reload();
  await expect(phone.text('Offline – showing what is saved')).toBeVisible();
  await expect(phone.button('Dana Voss Admin')).toBeVisible();
  await phone.tap('More options');
  await phone.tap('Pending invites');
  await expect(phone.text("You're offline")).toBeVisible();

  await phone.setServerReachable(true);
  await expect(phone.text('No pending invites')).toBeVisible();
});
