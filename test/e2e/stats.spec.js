import { sideOf } from '@rinkday/domain';
import { addGame, play, playGame, writeEvents } from '../../dev/builders/games.js';
import { enterLeague, foundLeague, nameTeams, planSeason, publishStage } from '../../dev/builders/leagues.js';
import { addSpot, foundTeam } from '../../dev/builders/teams.js';
import { expect, test } from './support/fixtures.js';

const MARCH_2020 = '2020-03-01T20:00:00.000Z';
const MARCH_2021 = '2021-03-01T20:00:00.000Z';

async function owlsOf(server, fields) {
  const team = await foundTeam(await server.signUp({ displayName: 'Dana Voss' }), fields);
  const add = async (typedName, position, jersey) =>
    (await addSpot(team, { typedName, position, jersey })).spotId;
  return {
    ...team,
    dana: team.admin.spotId,
    ivo: await add('Ivo Petrak', 'D', 2),
    pat: await add('Pat Doyle', 'G', 1),
  };
}

const openStats = (openPhone, team) => openPhone(team.admin, `/teams/${team.id}?tab=stats`);

test('Acceptance 10, goalie stats: 3 goals on 30 shots show as .900', async ({ server, openPhone }) => {
  const team = await owlsOf(server);
  await playGame(server, await addGame(server, { home: team }), team.admin, {
    goalies: { home: team.pat },
    plays: [
      play.shots('away', '1 05:00', 27),
      ...['1 10:00', '2 10:00', '3 10:00'].map((time) => play.goal('away', time)),
      play.goalie('home', '3 19:00', null),
      play.goal('away', '3 19:30'),
    ],
  });

  const phone = await openStats(openPhone, team);
  await phone.tap('Goalies', 'radio');
  await expect(phone.button(/Pat Doyle/).getByText('.900', { exact: true })).toBeVisible();
  await phone.tap('More stats');
  await phone.tap('Rank 1, Pat Doyle #1 · Goalie Games played 1 Minutes played 59 Shots against 30 Saves 27');
  await expect(phone.role('img', /: Saves 27, Goals against 3$/)).toBeVisible();
  await expect(
    phone.role(
      'group',
      'Career, Goals against 3, Shutouts 0, Goals-against average 3.05, Save percentage .900',
    ),
  ).toBeVisible();
});

test('a live goal shows at once, and never changes as the game becomes final', async ({
  server,
  openPhone,
}) => {
  const team = await owlsOf(server);
  const game = await addGame(server, { home: team });
  const opening = await playGame(server, game, team.admin, { dressed: { home: [team.ivo] }, finish: false });
  const phone = await openStats(openPhone, team);
  await expect(phone.button(/Ivo Petrak.*Games played 1 Goals 0/)).toBeVisible();

  const [goal] = await writeEvents(
    server,
    game,
    team.admin,
    [play.goal('home', '1 05:00', team.ivo)],
    opening.at(-1),
  );
  const scored = 'Rank 1, Ivo Petrak #2 · Defence Games played 1 Goals 1 Assists 0 Points 1';
  await expect(phone.button(scored)).toBeVisible();
  await expect(phone.text('Includes a game in progress')).toBeVisible();

  const shown = await phone.button(scored).textContent();
  const seen = await phone.page.evaluateHandle(() => {
    const texts = new Set();
    const rows = () => [...document.querySelectorAll('button')].map(({ textContent }) => textContent);
    const note = () => texts.add(rows().find((text) => text.includes('Ivo Petrak')) ?? 'missing');
    new MutationObserver(note).observe(document.body, { subtree: true, childList: true, attributes: true });
    return texts;
  });
  await writeEvents(server, game, team.admin, [play.gameEnd('3 20:00')], goal);
  await expect(phone.role('group', 'Wins 1, Losses 0')).toBeVisible();
  await expect(phone.text('Includes a game in progress')).toBeHidden();
  expect(await seen.evaluate((texts) => [...texts])).toEqual([shown]);
});

test('a member sorts the board, looks back a season, filters careers and opens a profile', async ({
  server,
  openPhone,
}) => {
  const team = await owlsOf(server);
  const playOn = async (start, ...plays) =>
    playGame(server, await addGame(server, { home: team, start }), team.admin, { plays });
  await playOn(MARCH_2020, play.goal('home', '1 05:00', team.ivo));
  await playOn(
    MARCH_2021,
    play.goal('home', '1 05:00', team.dana, team.ivo),
    play.goal('home', '2 05:00', team.dana),
  );

  const phone = await openStats(openPhone, team);
  await expect(phone.button(/^Rank/)).toHaveText([/Dana Voss/, /Ivo Petrak/]);
  await phone.tap('Sort by Assists');
  await expect(phone.button(/^Rank/)).toHaveText([/Ivo Petrak/, /Dana Voss/]);

  await phone.tap('Season: 2020–21. Choose another', 'radio');
  await phone.tap(/^2019–20/);
  await expect(phone.button(/^Rank/)).toHaveText([/Ivo Petrak/]);
  await phone.tap('Results', 'radio');
  await expect(phone.button(/Pond Herons/)).toHaveCount(1);

  await phone.tap('Career', 'radio');
  await expect(phone.role('group', 'Wins 2, Losses 0')).toBeVisible();
  await phone.tap('Players', 'radio');
  await phone.tap('Defence', 'radio');
  await expect(phone.button(/^Rank/)).toHaveText([/Ivo Petrak/]);

  await phone.tap(/Ivo Petrak/);
  await expect(phone.role('group', '2019–20, Games played 1, Goals 1, Assists 0, Points 1')).toBeVisible();
  await expect(phone.role('group', 'Career, Games played 2, Goals 1, Assists 1, Points 2')).toBeVisible();
  await expect(phone.role('img', '1 Mar 2021: Goals 0, Assists 1')).toBeVisible();
});

test('a stranger sees an adult’s career over all their teams, and not a youth player’s', async ({
  server,
  openPhone,
}) => {
  const youth = await owlsOf(server, { adult: false });
  const second = await foundTeam(youth.admin, { name: 'Rusty Blades' });
  for (const team of [youth, second]) {
    const plays = [play.goal('home', '1 05:00', team.admin.spotId, team.ivo)];
    await playGame(server, await addGame(server, { home: team }), team.admin, { plays });
  }

  const phone = await openPhone(await server.signUp(), `/people/${youth.admin.id}`);
  await expect(phone.role('group', 'Career, Games played 2, Goals 2, Assists 0, Points 2')).toBeVisible();
  await phone.page.goto(`/teams/${youth.id}/players/${youth.ivo}`);
  await expect(phone.text("Only their team can see this player's career.")).toBeVisible();
});

test('a league’s boards keep the playoffs apart, and show youth players by their initials', async ({
  server,
  openPhone,
}) => {
  const league = await foundLeague(await server.signUp());
  const team = await enterLeague(league, await owlsOf(server, { adult: false }));
  const stages = [{ type: 'regular' }, { type: 'playoffs', bestOf: 3 }];
  const season = await planSeason(server, league, [team, ...(await nameTeams(league, ['Pond Herons']))], {
    stages,
  });
  for (const [stageIndex, scorerId] of [team.ivo, team.dana].entries()) {
    const [fixture] = await publishStage(season, stageIndex);
    const plays = [play.goal(sideOf(fixture, team.id), '1 05:00', scorerId)];
    await playGame(server, { id: fixture.gameId }, team.admin, { plays, finish: stageIndex === 0 });
  }

  const phone = await openPhone(league.organizer, `/leagues/${league.id}?tab=stats`);
  await expect(phone.button(/^Rank/)).toHaveText([/I\. P\./]);
  await phone.tap('Playoffs', 'radio');
  await expect(phone.text('Includes a game in progress')).toBeVisible();
  await phone.tap('Rank 1, Dana Voss OWL Games played 1 Goals 1 Assists 0 Points 1');
  await expect(phone.role('img', /Goals 1, Assists 0$/)).toBeVisible();
});
