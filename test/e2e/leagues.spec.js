import {
  enterLeague,
  enterWin,
  foundLeague,
  nameTeams,
  planSeason,
  publishStage,
} from '../../dev/builders/leagues.js';
import { foundTeam } from '../../dev/builders/teams.js';
import { expect, test } from './support/fixtures.js';
import { samplePhoto } from './support/sampleFiles.js';

// A scorer's entries reach the league through a trigger, which the emulator may have to start first.
const THROUGH_TRIGGER = { timeout: 45_000 };

async function owlsAgainstYetis(server, settings) {
  const league = await foundLeague(await server.signUp());
  const owls = await enterLeague(league, await foundTeam(await server.signUp()));
  const season = await planSeason(server, league, [owls, ...(await nameTeams(league, ['Yetis']))], settings);
  return { league, owls, season, fixtures: await publishStage(season) };
}

test('Acceptance 7, shootout: under 3-2-1-0 the home winner gains 2 points and the visitors 1', async ({
  server,
  openPhone,
}) => {
  const stages = [{ type: 'regular', rounds: 2 }];
  const { league, owls, fixtures } = await owlsAgainstYetis(server, { pointSystem: '3-2-1-0', stages });
  const phone = await openPhone(league.organizer, `/leagues/${league.id}`);
  await expect(phone.button(/Games 0 .* Points 0$/)).toHaveCount(2);

  const scorer = await openPhone(owls.admin, `/games/${fixtures[0].gameId}/scoring`);
  await scorer.tap('Start game');
  for (const name of ['End period', 'End period', 'Go to overtime', 'Start shootout']) {
    const question = scorer.role('dialog', 'There is time on the clock');
    await scorer.tap(name);
    await question.getByRole('button', { name }).click();
    await expect(question).toBeHidden();
  }
  for (const name of ['Goal, Ice Owls', 'Miss, Yetis', 'Goal, Ice Owls', 'Miss, Yetis', 'Finish game'])
    await scorer.tap(name);

  await expect(phone.button(/Games 1 /)).toHaveCount(2, THROUGH_TRIGGER);
  await expect(
    phone.button('1 Ice Owls Games 1 Wins 0 Overtime wins 1 Overtime losses 0 Losses 0 Points 2'),
  ).toBeVisible();
  await expect(
    phone.button('2 Yetis Games 1 Wins 0 Overtime wins 0 Overtime losses 1 Losses 0 Points 1'),
  ).toBeVisible();
  await phone.tap('Goals and form');
  await expect(phone.button(/^1 Ice Owls Goals for 1 Goals against 0 Difference \+1/)).toBeVisible();
  await phone.tap('Games', 'radio');
  await phone.tap('Results', 'radio');
  await expect(phone.text('Final · SO')).toBeVisible();
});

test('Acceptance 8, schedule generation: 5 teams and one round give 10 games, and each team 1 bye', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.signUp(), '/leagues');
  await phone.tap('Create a league');
  await phone.type('League name', 'Pond League');
  await phone.tap('Create league');
  await phone.tap('Add teams');
  const names = ['Foxes', 'Herons', 'Moose', 'Owls', 'Yetis'];
  for (const name of names) {
    await phone.tap(/^Add a team by name/);
    await phone.type('Team name', name);
    await phone.tap('Add team');
    await expect(phone.role('dialog', 'Add a team by name')).toBeHidden();
  }
  await phone.tap('Done');

  await phone.tap('Set up a season');
  await phone.tap('Add ice time');
  await phone.tap('Tue', 'checkbox');
  await phone.tap('Thu', 'checkbox');
  await phone.type('Rink', 'Larch Arena');
  await phone.tap('Add');
  await phone.type('Rounds', '1');
  await phone.tap('Remove stage 2');
  await phone.tap('Create season');
  await phone.tap('Generate schedule');

  async function expectShare(team, figures) {
    const row = phone.role('group').filter({ hasText: team });
    for (const figure of figures) await expect(row.getByLabel(figure, { exact: true })).toBeVisible();
  }
  for (const name of names) await expectShare(name, ['Home 2', 'Away 2', 'Late 0', 'Byes 1']);
  await phone.tap(/^Herons v Yetis/);
  await phone.tap('Flip home and away');
  await expectShare('Yetis', ['Home 3', 'Away 1', 'Late 0', 'Byes 1']);
  await phone.tap('Publish 10 games');
  await phone.tap('Publish');
  await expect(phone.role('radio', 'Upcoming')).toBeChecked();
  await expect(phone.button(/Yetis.*Herons/)).toBeVisible();
});

test('Acceptance 9, playoff series: at 2–0 in a best of 5 the hosts win game 3, and games 4 and 5 are cancelled', async ({
  server,
  openPhone,
}) => {
  const { league, owls, season, fixtures } = await owlsAgainstYetis(server, {
    stages: [{ type: 'playoffs', bestOf: 5 }],
  });
  for (const fixture of fixtures.slice(0, 2)) await enterWin(season, fixture, owls.id);
  const member = await openPhone(owls.admin, `/leagues/${league.id}`);
  await member.tap(/^Best of 5 .* Ice Owls 2 Yetis 0$/);

  const organizer = await openPhone(league.organizer, `/leagues/${league.id}?tab=games`);
  await organizer.tap('Manage season');
  await organizer.tap(/^Ice Owls v Yetis.*game\s3/);
  await organizer.tap('Enter a result or forfeit');
  await organizer.type('Ice Owls', '4');
  await organizer.type('Yetis', '2');
  await organizer.tap('Save final score');

  await expect(member.text('Best of 5 · Final')).toBeVisible(THROUGH_TRIGGER);
  await expect(member.button(/Ice Owls/)).toHaveText([/Final/, /Final/, /Final/, /Cancelled/, /Cancelled/]);
  await member.tap('Back');
  await expect(member.button('Best of 5 · Final Ice Owls 3 Yetis 0')).toBeVisible();
  await expect(member.text('Winter champions')).toBeVisible();
});

test("an invited team's admin enters it, and then reads the league's news on Home", async ({
  server,
  openPhone,
}) => {
  const league = await foundLeague(await server.signUp());
  const owls = await foundTeam(await server.signUp());
  const organizer = await openPhone(league.organizer, `/leagues/${league.id}?tab=news`);
  await organizer.tap('Write an article');
  await organizer.type('Headline', 'Playoff dates are set');
  await organizer.type('Text', '<b>March</b> it is.');
  await organizer.pickFile('Choose an image', samplePhoto(''));
  await expect(organizer.button('Change image')).toBeVisible();
  await organizer.tap('Publish');
  await expect(organizer.role('img', 'Playoff dates are set')).toBeVisible();
  await expect(organizer.role('heading', 'Playoff dates are set')).toBeVisible();

  await organizer.open(`/leagues/${league.id}/teams`);
  const { content } = await organizer.share(/^Invite a team/);

  const admin = await openPhone(owls.admin, /\/league-invite\/\w+/.exec(content)[0]);
  await admin.tap('Enter team');
  await expect(admin.role('heading', 'No season yet')).toBeVisible();
  await admin.tap('Back');
  await admin.tap(/^Playoff dates are set/);
  await expect(admin.text('<b>March</b> it is.')).toBeVisible();
  await expect(admin.button('More options')).toBeHidden();
});
