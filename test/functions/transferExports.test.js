import Papa from 'papaparse';
import { scheduleEvent, scheduleFriendly } from '../../dev/builders/events.js';
import {
  addEntry,
  chargeMembers,
  manageKitty,
  recordPartPayment,
  recordPayment,
} from '../../dev/builders/finances.js';
import { play, playGame } from '../../dev/builders/games.js';
import {
  enterLeague,
  enterWin,
  foundLeague,
  nameTeams,
  planSeason,
  publishStage,
} from '../../dev/builders/leagues.js';
import { addSpot, joinTeam } from '../../dev/builders/teams.js';
import { importFile } from '../../dev/builders/transfer.js';
import { castTeam, MEMBERS, USERS, whoSucceeds } from '../support/cast.js';
import { outcomeOf, startTestServer } from './support/testServer.js';

const server = startTestServer();
const ODD_NAMES = ['=1+1', "'@home", 'Berg, Sam', '7 of Nine', 'Al "Ace"; Roy'];
let cast, team, hidden, season;

async function playOneGame() {
  const { gameId } = await scheduleEvent(server, team, {
    day: '2027-09-25',
    type: 'game',
    opponentName: 'Yetis',
  });
  const [scorer, goalie] = [hidden.spotId, cast.player.spotId];
  await playGame(server, { id: gameId }, cast.coach, {
    dressed: { home: [scorer, goalie] },
    goalies: { home: goalie },
    plays: [
      play.goal('home', '1 3:00', scorer),
      play.shots('away', '1 5:00', 9),
      play.goal('away', '2 1:00'),
      play.goal('home', '3 3:00', scorer),
    ],
  });
}

async function startSeason() {
  const league = await foundLeague(await server.signUp());
  season = await planSeason(server, league, [
    await enterLeague(league, team),
    ...(await nameTeams(league, ['+Moose'])),
  ]);
  await enterWin(season, (await publishStage(season))[0], team.id);
}

beforeAll(async () => {
  cast = await castTeam(server);
  team = cast.team;
  hidden = await joinTeam(team, await server.signUp({ displayName: 'Hesper Quill' }), { jersey: 61 });
  await hidden.call('accounts.updatePrivacy', {
    userId: hidden.id,
    hideName: true,
    contactVisibility: 'nobody',
  });
  for (const typedName of ODD_NAMES) await addSpot(team, { typedName });
  await importFile(
    team,
    'roster',
    'Name,Born,Phone,Parent,Parent email\nZoé Löv,2016-05-30,+1 416 555 0100,Pat,pat@example.test',
  );
  await Promise.all([playOneGame(), startSeason()]);
}, 120_000);

const fileOf = (person, name, input) =>
  person.call(`transfer.export${name}`, { teamId: team.id, seasonId: season.id, ...input });
const rowsOf = async (...call) =>
  Papa.parse((await fileOf(...call)).content, { header: true, skipEmptyLines: true }).data;
const rowNamed = (rows, name) => rows.find((row) => row.Name === name);

test.each([
  ['Roster', MEMBERS],
  ['Schedule', MEMBERS],
  ['Stats', MEMBERS],
  ['Standings', MEMBERS],
  ['Ledger', ['treasurer', 'admin']],
  ['Charges', ['treasurer', 'admin']],
  ['MyData', USERS],
])('who may export %s', async (name, allowed) => {
  expect(await whoSucceeds(cast, (person) => fileOf(person, name))).toEqual(allowed);
});

test('a file is made for Excel, and keeps a formula as text', async () => {
  const { name, content } = await fileOf(cast.admin, 'Roster');
  expect(name).toBe('Ice Owls roster.csv');
  expect(content).toMatch(/^\uFEFFName,Number,/);
  expect(content).toContain('\r\n"\'=1+1",');
});

test('a roster shows each reader only what the app shows them', async () => {
  const [forAdmin, forPlayer, forHidden] = await Promise.all(
    [cast.admin, cast.player, hidden].map((person) => rowsOf(person, 'Roster')),
  );
  expect(rowNamed(forAdmin, 'H. Q.')).toMatchObject({ Number: '61', 'E-mail': '', 'Birth date': '' });
  expect(rowNamed(forHidden, 'H. Q.')['E-mail']).toBe(hidden.email);
  expect(rowNamed(forPlayer, 'The coach')).toMatchObject({ Roles: 'Coach', 'E-mail': cast.coach.email });
  expect(rowNamed(forAdmin, 'Zoé Löv')).toMatchObject({
    'Birth date': '2016-05-30',
    'Parent 1 e-mail': 'pat@example.test',
  });
  expect(JSON.stringify(forPlayer)).not.toMatch(/2016-05-30|pat@|5550100|The removed/);
});

describe('importing an export changes nothing', () => {
  beforeAll(async () => {
    await scheduleEvent(server, team, {
      day: '2027-11-06',
      startTime: '23:30',
      endTime: '01:30',
      title: 'Red vs White (home)',
      note: '- pucks\n- "cones"',
    });
    await scheduleEvent(server, team, {
      day: '2027-11-12',
      endDay: '2027-11-14',
      type: 'tournament',
      title: 'Postponed Cup',
    });
    await scheduleEvent(server, team, {
      day: '2029-01-06',
      type: 'game',
      opponentName: '@ Risk',
      title: 'Derby',
    });
    const { id } = await scheduleEvent(server, team, { day: '2027-11-16' });
    await cast.coach.call('events.cancel', { eventId: id });
    await scheduleEvent(server, team, { day: '2027-11-16' });
    const takenOff = await scheduleEvent(server, team, { day: '2027-11-17' });
    for (const action of ['cancel', 'hide'])
      await cast.coach.call(`events.${action}`, { eventId: takenOff.id });
    await scheduleFriendly(server, cast.otherTeam, team, { day: '2027-11-18' });
    await importFile(team, 'schedule', 'Date,Time,Opponent\n2027-11-27,TBD,@ Foxes\n2027-11-28,19:00,TBD');
  });

  test.each([
    ['Roster', false, 14],
    ['Roster', true, 14],
    ['Schedule', false, 10],
    ['Schedule', true, 10],
  ])('%s, decimal comma: %s', async (name, decimalComma, keep) => {
    const { content } = await fileOf(cast.admin, name, { decimalComma });
    const { counts } = await importFile(team, name.toLowerCase(), content);
    expect(counts).toEqual({ create: 0, change: 0, skip: 0, keep });
  });
});

test('a schedule is on the wall clock, with results', async () => {
  const [first] = await rowsOf(cast.player, 'Schedule');
  expect(first).toMatchObject({
    Date: '2027-09-25',
    'Start time': '21:00',
    Opponent: 'Yetis',
    'Goals for': '2',
    'Goals against': '1',
  });
});

test('stats have a row for each season and player', async () => {
  const rows = await rowsOf(cast.player, 'Stats');
  expect(rows.filter(({ Name }) => Name === 'H. Q.')).toMatchObject([
    { Season: '2027–28', Competition: 'All games', G: '2', PTS: '2', 'SV%': '' },
    { Season: 'All seasons', G: '2' },
  ]);
  expect(rowNamed(rows, 'The player')).toMatchObject({ 'SV%': '0.900', GAA: '1.00' });
});

test('standings are ranked, and a draft has none', async () => {
  expect(await rowsOf(cast.player, 'Standings')).toMatchObject([
    { Rank: '1', Team: 'Ice Owls', W: '1', GF: '3', Diff: '2' },
    { Rank: '2', Team: "'+Moose", L: '1', Diff: '-2', PTS: '0' },
  ]);
  const draft = await planSeason(
    server,
    season.league,
    season.settings.teamIds.map((id) => ({ id })),
  );
  expect(await outcomeOf(fileOf(cast.player, 'Standings', { seasonId: draft.id }))).toBe(
    'transfer:refusal.noStandings',
  );
});

test("the ledger and the charges add up, with the reader's decimal sign", async () => {
  const ice = await addEntry(team, { date: '2027-09-01', amountMinor: 1250, category: 'ice', note: '-2+3' });
  const [paid, partPaid, voided] = await chargeMembers(team, [hidden, cast.coach, cast.player]);
  await recordPayment(team, [paid]);
  expect(await rowsOf(cast.treasurer, 'Ledger', { decimalComma: true })).toMatchObject([
    { Type: 'Expense', Category: 'Ice time', Amount: '-12,50', Balance: '-12,50', Note: "'-2+3" },
    { Amount: '20,00', Balance: '7,50', 'Paid by': 'H. Q.', Method: 'Cash' },
  ]);

  await manageKitty(team, 'reverseEntry', ice);
  expect(await rowsOf(cast.treasurer, 'Ledger')).toContainEqual(
    expect.objectContaining({ Type: 'Expense', Amount: '12.50', Status: 'Reversal' }),
  );

  await recordPartPayment(team, [partPaid], { amountMinor: 500, owedMinor: 2000, date: '2027-09-30' });
  await recordPartPayment(team, [partPaid], { amountMinor: 50, owedMinor: 1500, date: '2027-09-12' });
  await manageKitty(team, 'voidCharge', { chargeId: voided });
  expect(await rowsOf(cast.treasurer, 'Charges', { decimalComma: true })).toMatchObject([
    { 'Charge number': '1001', Name: 'H. Q.', Paid: '20,00', Open: '0,00', Status: 'Paid' },
    { Name: 'The coach', Amount: '20,00', Paid: '5,50', Open: '14,50', 'Last payment': '2027-09-30' },
    { Paid: '0,00', Open: '0,00', Status: 'Void' },
  ]);
});

test("a person's data holds their own and their children's, and nobody else's", async () => {
  await chargeMembers(team, [cast.child], { amountMinor: 4321 });
  const { content } = await fileOf(cast.guardian, 'MyData');
  const { profile, dependents } = JSON.parse(content);
  expect(profile.email).toBe(cast.guardian.email);
  expect(dependents).toMatchObject([
    { profile: { displayName: 'The child' }, rosterSpots: [{ teamName: 'Ice Owls' }] },
  ]);
  expect(JSON.stringify(dependents[0].finances)).toContain('"amountMinor":4321');
  expect(content).not.toMatch(/Hesper|The coach/);
});
