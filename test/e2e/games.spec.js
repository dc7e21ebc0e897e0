import { answerEvent } from '../../dev/builders/events.js';
import { addGame, play, playGame } from '../../dev/builders/games.js';
import { foundLeague, nameTeams } from '../../dev/builders/leagues.js';
import { joinTeam } from '../../dev/builders/teams.js';
import { findAccessFaults } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { friendlyTonight, rowOf, setClock, startWithRosters } from './support/rink.js';

const BANNER = 'Offline – changes will sync';
const SYNCED = { timeout: 45_000 };

const isSaved = (text) => Object.entries(localStorage).some((entry) => entry.join().includes(text));

async function eventsOnServer(server, game) {
  const { docs } = await server.db.collection(`games/${game.id}/events`).orderBy('seq').get();
  return docs.map((event) => event.data());
}

/** Takes a step, and agrees that there is still time on the clock. */
async function stepEarly(phone, label) {
  await phone.tap(label);
  await phone.role('dialog', 'There is time on the clock').getByRole('button', { name: label }).click();
}

test('Acceptance 5, live goal: a power-play goal with two assists reaches scoreboard and stats', async ({
  server,
  openPhone,
}) => {
  const { owls, blades, game } = await friendlyTonight(server);
  const coach = await openPhone(
    await joinTeam(owls, await server.signUp(), { role: 'coach' }),
    `${game.path}/scoring`,
  );
  const fan = await openPhone(blades.admin, game.path);
  await startWithRosters(coach);
  await coach.tap('Goal, Ice Owls');
  await coach.tap('Save goal');
  await expect(coach.text('1 – 0')).toBeVisible();

  await setClock(coach, '1500');
  await coach.tap('Penalty, Ice Owls');
  await coach.tap('#27 Ben Okafor', 'checkbox');
  await coach.tap('Tripping', 'radio');
  expect(await findAccessFaults(coach)).toEqual([]);
  await coach.tap('Save penalty');
  await setClock(coach, '14:12');
  await expect(coach.text('4 on 5 · 1:12')).toBeVisible();

  await coach.tap('Goal, Rusty Blades');
  for (const player of ['#10 Fay Chen', '#8 Tom Reyes', '#3 Rex Moran']) await coach.tap(player, 'checkbox');
  await expect(coach.role('radio', 'Power play')).toBeChecked();
  await expect(coach.text("Ends #27's minor")).toBeVisible();
  expect(await findAccessFaults(coach)).toEqual([]);
  await coach.tap('Save goal');
  await expect(coach.text(/4 on 5/)).toBeHidden();

  for (const phone of [coach, fan]) {
    await expect(phone.text('1 – 1')).toBeVisible(SYNCED);
    await expect(rowOf(phone, 'Rusty Blades 1 – – 1')).toBeVisible();
  }
  await expect(fan.text('Power play · From #8 Tom Reyes, #3 Rex Moran')).toBeVisible();
  await fan.tap('Box score', 'radio');
  for (const cells of ['Rusty Blades 1 1/1 0', '#8 Tom Reyes 0 1 1 0 0', '#3 Rex Moran 0 1 1 0 0']) {
    await expect(rowOf(fan, cells)).toBeVisible();
  }
  await fan.open(`/teams/${blades.id}?tab=stats`);
  for (const line of [/Tom Reyes.*Assists 1/, /Rex Moran.*Assists 1/])
    await expect(fan.button(line)).toBeVisible();
});

test('Acceptance 6, offline scoring: three shots show the banner and reach the server once', async ({
  server,
  openPhone,
}) => {
  const { owls, game } = await friendlyTonight(server);
  const phone = await openPhone(owls.admin, `${game.path}/scoring`);
  await phone.tap('Start game');
  await phone.setOffline(true);
  for (const count of [0, 1, 2]) await phone.tap(`Shot, Ice Owls, who have shot ${count} so far`);
  await expect(phone.text(BANNER)).toBeVisible();
  expect((await game.read()).shotsHome).toBe(0);

  await phone.setOffline(false);
  await expect.poll(game.read, SYNCED).toMatchObject({ state: 'live', shotsHome: 3 });
  await expect(phone.text(BANNER)).toBeHidden();
  expect((await eventsOnServer(server, game)).filter(({ kind }) => kind === 'shot')).toHaveLength(3);
});

test('a whole game is scored from a cold start on Wi-Fi that leads nowhere, with a restart midway', async ({
  server,
  openPhone,
}) => {
  const { owls, game, hostEvent } = await friendlyTonight(server);
  for (const jersey of [11, 31])
    await answerEvent(hostEvent, { spotId: owls.spotIds[jersey] }, 'in', { by: owls.admin });
  const phone = await openPhone(owls.admin);
  for (const text of ['Fay Chen', 'Jules Roy', '"RUS"', '"ofGame"', '"games","game"'])
    await phone.page.waitForFunction(isSaved, text);

  await phone.setServerReachable(false);
  await phone.page.clock.install();
  await phone.page.reload();
  await phone.tap('Score this game');
  await expect(phone.text(/2 dressed, from the sign-ups/)).toBeVisible();
  await phone.tap('Start game');
  await phone.tap('Start the clock');
  for (const count of [0, 1, 2]) await phone.tap(`Shot, Rusty Blades, who have shot ${count} so far`);
  await expect(phone.button('Shot, Rusty Blades, who have shot 3 so far')).toBeVisible();

  await phone.page.clock.fastForward('05:00');
  await phone.page.goto('/');
  await phone.tap(/^Go to live scoring/);
  await expect(phone.text(BANNER)).toBeVisible();
  await expect(phone.button('Shot, Rusty Blades, who have shot 3 so far')).toBeVisible();
  await expect(phone.button(/^Set the clock, now 1st period 14:/)).toBeVisible();
  await phone.tap('Goal, Rusty Blades');
  await phone.tap('#10 Fay Chen', 'checkbox');
  await phone.tap('Save goal');
  for (const label of ['End period', 'End period', 'Finish game']) await stepEarly(phone, label);
  await expect(phone.text(/entries are safe on this phone/)).toBeVisible();
  expect(await eventsOnServer(server, game)).toEqual([]);

  // Walking out of the rink: the Wi-Fi drops, and the mobile network takes over.
  await phone.setOffline(true);
  await phone.setServerReachable(true);
  await phone.setOffline(false);
  await expect(phone.text('Everything has been sent.')).toBeVisible(SYNCED);
  await expect
    .poll(game.read, SYNCED)
    .toMatchObject({ state: 'final', score: { home: 0, away: 1 }, shotsAway: 4 });
  expect((await eventsOnServer(server, game)).map(({ kind }) => kind).join(' ')).toBe(
    'dressed goalieChange dressed gameStart clock shot shot shot clock goal periodEnd periodEnd gameEnd',
  );
});

test('an organizer on neither team starts a game with no signal, and a small phone shows every button', async ({
  server,
  openPhone,
}) => {
  const league = await foundLeague(await server.signUp());
  const [home, ...visitors] = await nameTeams(league, ['Ice Owls', 'Pond Herons', 'Rusty Blades']);
  const games = await Promise.all(
    visitors.map((away) => addGame(server, { home, away, leagueId: league.id, timeZone: 'UTC' })),
  );
  const phone = await openPhone(league.organizer);
  for (const { id, awayTeamId } of games) {
    for (const key of [`"game","${id}"`, `"team","${awayTeamId}"`, `"roster","${awayTeamId}"`])
      await phone.page.waitForFunction(isSaved, key);
  }

  await phone.setServerReachable(false);
  await phone.page.setViewportSize({ width: 360, height: 640 });
  await phone.page.reload();
  await expect(phone.button('Score this game')).toHaveCount(2);
  await phone.tap(/Rusty Blades/);
  for (const name of ['Score this game', 'Start game', 'Shot, Rusty Blades, who have shot 0 so far'])
    await phone.tap(name);
  for (const part of [
    phone.text(BANNER),
    phone.text('0 – 0'),
    phone.button('Shot, Rusty Blades, who have shot 1 so far'),
    phone.button('End period'),
  ])
    await expect(part).toBeInViewport({ ratio: 1 });
});

test('a named scorekeeper takes a game over, and decides it in a shootout', async ({ server, openPhone }) => {
  const { owls, game } = await friendlyTonight(server);
  const parent = await joinTeam(owls, await server.signUp({ displayName: 'Camille Tran' }));
  const admin = await openPhone(owls.admin, game.path);
  const phone = await openPhone(parent, `${game.path}/scoring`);
  await expect(phone.text('Scoring is closed')).toBeVisible();
  await admin.tap(/^Name a scorekeeper/);
  await admin.tap(/Camille Tran/, 'switch');
  await expect(phone.button('Start game')).toBeVisible(SYNCED);
  await admin.tap('Back');
  await admin.tap('Score this game');
  await admin.tap('Start game');

  await expect(phone.text('Dana Voss is scoring this game')).toBeVisible(SYNCED);
  await phone.tap('Take over');
  await expect(admin.text('Camille Tran is scoring this game')).toBeVisible(SYNCED);
  await admin.tap('Watch');
  for (const label of ['End period', 'End period', 'Go to overtime', 'Start shootout'])
    await stepEarly(phone, label);
  for (const name of [
    'Goal, Ice Owls',
    'Miss, Rusty Blades',
    'Miss, Ice Owls',
    'Undo',
    'Goal, Ice Owls',
    'Miss, Rusty Blades',
    'Finish game',
  ]) {
    await phone.tap(name);
  }
  await expect(admin.text('Final · SO')).toBeVisible(SYNCED);
  await expect(rowOf(admin, 'Ice Owls 0 0 0 0 2 1')).toBeVisible();
});

test('a finished game is corrected, shows by whom, and prints as a scoresheet', async ({
  server,
  openPhone,
}) => {
  const { owls, blades, game } = await friendlyTonight(server);
  const plays = [play.goal('home', '2 7:12', owls.spotIds[11])];
  await playGame(server, game, blades.admin, { dressed: { home: Object.values(owls.spotIds) }, plays });
  const phone = await openPhone(owls.admin, game.path);
  for (const name of ['More options', 'Correct or reopen', 'Correct or add an entry', /Goal, #11 Jules Roy/])
    await phone.tap(name);
  for (const player of ['#11 Jules Roy', '#27 Ben Okafor']) await phone.tap(player, 'checkbox');
  await phone.tap('Save change');

  await phone.tap('Add a missed entry');
  await phone.tap('Penalty, Rusty Blades');
  await phone.tap('2', 'radio');
  await phone.type('Time left', '13');
  await phone.tap('Set time');
  await expect(phone.text(/^Enter minutes and seconds/)).toBeVisible();
  await phone.type('Time left', '13.30');
  await phone.tap('Set time');
  await phone.tap('Other');
  await phone.type('Search', 'too many');
  await phone.tap('Too many players 2 min');
  for (const name of ['Save penalty', 'Back', 'Open the match page']) await phone.tap(name);

  for (const text of ['Power play · Unassisted', 'Corrected by Dana Voss', 'Added by Dana Voss'])
    await expect(phone.text(text)).toBeVisible();
  await phone.tap('More options');
  const { content } = await phone.share('Print or share the scoresheet');
  expect(content).toContain('<td>7:12</td><td>#27</td><td></td><td>Power play</td>');
});

test('a final score that the server refuses stays on the phone with the reason', async ({
  server,
  openPhone,
}) => {
  const { owls, game } = await friendlyTonight(server);
  const player = await joinTeam(owls, await server.signUp());
  const setNamed = (keepsScore) =>
    owls.admin.call('games.setScorekeeper', { gameId: game.id, userId: player.id, keepsScore });
  await setNamed(true);
  const phone = await openPhone(player, game.path);
  await phone.tap('More options');
  await phone.tap('Enter only the final score');
  await phone.type('Ice Owls', '4');
  await phone.type('Rusty Blades', '2');
  await phone.setOffline(true);
  await phone.tap('Save final score');
  await expect(phone.text('4 – 2')).toBeVisible();

  await setNamed(false);
  await phone.setOffline(false);
  await expect(phone.text(/^1 entry was refused and is kept on this phone. Only coaches/)).toBeVisible(
    SYNCED,
  );
  await setNamed(true);
  await phone.tap('Sort out');
  await phone.tap('Try again');
  await expect.poll(game.read, SYNCED).toMatchObject({ state: 'final', score: { home: 4, away: 2 } });
});

test('a tap on Save goal in the instant after Close saves nothing', async ({ server, openPhone }) => {
  const { owls, game } = await friendlyTonight(server);
  const phone = await openPhone(owls.admin, `${game.path}/scoring`);
  await startWithRosters(phone);
  await phone.tap('Goal, Ice Owls');
  await phone.tap('#11 Jules Roy', 'checkbox');
  await phone.button('Save goal').click({ trial: true });
  await phone.button('Save goal').evaluate(async (save) => {
    const { x, y, width, height } = save.getBoundingClientRect();
    const dialog = save.closest('[role="dialog"]');
    await new Promise((onHidden) => {
      new MutationObserver(onHidden).observe(dialog, { attributeFilter: ['aria-hidden'] });
      dialog.querySelector('[aria-label="Close"]').click();
    });
    document.elementFromPoint(x + width / 2, y + height / 2).click();
  });

  await phone.tap(/^Shot, Ice Owls/);
  const kinds = async () => (await eventsOnServer(server, game)).map(({ kind }) => kind);
  await expect.poll(kinds, SYNCED).toContain('shot');
  expect(await kinds()).not.toContain('goal');
});
