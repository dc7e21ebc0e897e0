import { expect, findInMail, freshEmail, test } from './support/fixtures.js';

test('from sign-up to a scored game: a coach is invited, schedules and scores, and a player signs up and watches', async ({
  openPhone,
}) => {
  const player = await openPhone(null);
  await player.signUp({ email: freshEmail(), displayName: 'Dana Voss' });
  await player.tap('Create your first team');
  await player.type('Team name', 'Ice Owls');
  await player.tap('Create team');

  const email = freshEmail();
  await player.tap('Invite');
  await player.type('E-mail address', email);
  await player.tap('Coach', 'radio');
  await player.tap('Send invite');
  await expect(player.button('Add player')).toBeVisible();
  await player.tap('Back');

  const coach = await openPhone(null, await findInMail(email, /http\S+/));
  await coach.signUp({ email, displayName: 'Marek Novak' });
  await coach.tap('Join team');
  await coach.tap('Events', 'tab');
  await coach.tap('Create an event');
  await coach.tap('Game', 'radio');
  await coach.type('Opponent', 'Old Timbers');
  await coach.tap('Create event');

  await player.tap(/^In\b/, 'radio');
  await expect(coach.text(/^1 F/)).toBeVisible();
  await player.tap(/vs Old Timbers/);
  await player.tap(/^Match page/);

  await coach.tap(/^Live scoring/);
  await coach.tap('Start game');
  await expect(player.text('0 – 0')).toBeVisible();
  await coach.tap('Goal, Ice Owls');
  await coach.tap(/Dana Voss/, 'checkbox');
  await coach.tap('Save goal');

  await expect(player.text('1 – 0')).toBeVisible();
  await expect(player.text('Dana Voss')).toBeVisible();
});
