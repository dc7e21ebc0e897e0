import { randomUUID } from 'node:crypto';
import {
  draftSchedule,
  enterLeague,
  foundLeague,
  inviteToLeague,
  nameTeams,
  planSeason,
  publishStage,
} from '../../dev/builders/leagues.js';
import { foundTeam } from '../../dev/builders/teams.js';
import { dropOldInvites } from '../../functions/src/leagues/inviteActions.js';
import { castTeam, whoSucceeds } from '../support/cast.js';
import { outcomeOf, startTestServer } from './support/testServer.js';

const server = startTestServer();
const accessOf = (person) => server.read(`access/${person.id}`);
const cardOf = async (league, team) => (await server.read(`leagues/${league.id}`)).teams[team.id];
const newLeague = async () => foundLeague(await server.signUp());

let cast;
beforeAll(async () => {
  cast = await castTeam(server);
});

describe('who may run a league', () => {
  let input;
  beforeAll(async () => {
    const league = await foundLeague(cast.stranger);
    const teams = [await enterLeague(league, cast.team), ...(await nameTeams(league, ['Yetis']))];
    const [season, draft] = [
      await planSeason(server, league, teams),
      await planSeason(server, league, teams),
    ];
    const [fixture] = await publishStage(season);
    await draftSchedule(draft);
    input = { ...season.settings, fixtureId: fixture.id, draftId: draft.id };
  });

  const inDraft = (fields) => ({ seasonId: input.draftId, editId: randomUUID(), ...fields });
  test.each([
    ['save', () => ({ timeZone: 'UTC' })],
    ['removeOrganizer', () => ({ userId: 'nobody' })],
    ['nameTeam', () => ({ teamId: randomUUID(), name: 'Moose', currency: 'CAD' })],
    ['enterOwnTeam', () => ({ teamId: cast.otherTeam.id })],
    ['invite', () => ({ inviteId: randomUUID(), purpose: 'organizer' })],
    ['withdrawInvites', () => ({})],
    ['saveSeason', () => ({})],
    ['generate', () => inDraft({ stageIndex: 0, fromDay: input.firstDay })],
    ['flipSides', () => inDraft()],
    ['swapGames', () => inDraft({ otherId: input.fixtureId })],
    ['discardDraft', () => inDraft()],
    ['publish', () => ({ stageIndex: 0 })],
    ['moveGame', () => ({ day: '2027-12-01', time: '20:00', rink: 'Pine' })],
    ['postponeGame', () => ({})],
    ['callOffGame', () => ({})],
    ['ruleOnSeries', () => ({ seriesId: '1-0', ruling: 'stands' })],
    ['reseed', () => ({ stageIndex: 0 })],
    ['keepSeeds', () => ({ stageIndex: 0 })],
    ['unpublish', () => inDraft({ stageIndex: 0 })],
    ['endSeason', () => ({ ended: true })],
    ['deleteSeason', () => inDraft()],
    ['saveArticle', () => ({ articleId: 'news', title: 'News', body: 'Text', published: false })],
    ['deleteArticle', () => ({ articleId: 'news' })],
  ])('%s: only its organizer', async (action, fieldsOf) => {
    const attempt = (person) => person.call(`leagues.${action}`, { ...input, ...fieldsOf() });
    expect(await whoSucceeds(cast, attempt)).toEqual(['stranger']);
  });

  test("another league's organizer cannot reach its season or articles by id", async () => {
    const { id: leagueId, organizer } = await newLeague();
    const article = { articleId: randomUUID(), title: 'News', body: 'Text', published: false };
    await cast.stranger.call('leagues.saveArticle', { ...input, ...article });
    for (const action of ['saveSeason', 'deleteSeason', 'saveArticle', 'deleteArticle']) {
      const call = organizer.call(`leagues.${action}`, { ...input, ...article, leagueId });
      expect(await outcomeOf(call)).toBe('refusal.notAllowed');
    }
  });
});

describe('a team plays only with its consent', () => {
  test('only its admin accepts, and then its members and guardians can read the league', async () => {
    const league = await newLeague();
    const { code } = await inviteToLeague(league);
    const accept = (person) =>
      person.call('leagues.acceptInvite', { code: code.toLowerCase(), teamId: cast.team.id });
    expect(await whoSucceeds(cast, accept)).toEqual(['admin']);

    expect((await accessOf(cast.guardian)).leagueIds).toContain(league.id);
    expect((await accessOf(cast.external)).leagueIds).toEqual([]);
    expect(await outcomeOf(accept(cast.admin))).toBe('accepted');
    const reuse = cast.stranger.call('leagues.acceptInvite', { code, teamId: cast.otherTeam.id });
    expect(await outcomeOf(reuse)).toBe('leagues:refusal.invite.used');
  });

  test('an organizer cannot enter, rename, give away or schedule it', async () => {
    const league = await newLeague();
    const target = { leagueId: league.id, teamId: cast.team.id, name: 'Mine', currency: 'CAD' };
    for (const action of ['enterOwnTeam', 'nameTeam'])
      expect(await outcomeOf(league.organizer.call(`leagues.${action}`, target))).toBe('refusal.notAllowed');
    expect(await outcomeOf(inviteToLeague(league, { ...target, purpose: 'claim' }))).toBe(
      'refusal.notAllowed',
    );
    const teams = [cast.team, ...(await nameTeams(league, ['Yetis']))];
    expect(await outcomeOf(planSeason(server, league, teams))).toBe('leagues:refusal.notInLeague');
  });

  test('leaving cancels its games for both teams, and stops a draft that still has it', async () => {
    const league = await newLeague();
    const teams = [await enterLeague(league, cast.team), ...(await nameTeams(league, ['Yetis', 'Moose']))];
    const [season, next] = [await planSeason(server, league, teams), await planSeason(server, league, teams)];
    await publishStage(season);
    await draftSchedule(next);

    const leave = (person) =>
      person.call('leagues.removeTeam', { leagueId: league.id, teamId: cast.team.id });
    expect(await whoSucceeds(cast, leave)).toEqual(['admin']);
    const events = await server.readAll('events', 'seasonId', season.id);
    const stillOn = events.filter(({ status }) => status === 'scheduled');
    expect(stillOn.map(({ opponentName }) => opponentName).sort()).toEqual(['Moose', 'Yetis']);
    expect((await accessOf(cast.player)).leagueIds).not.toContain(league.id);
    expect(await outcomeOf(next.act('publish', { stageIndex: 0 }))).toBe('leagues:refusal.draftStale');
  });
});

test('a team added by name is claimed once, by the manager who was invited', async () => {
  const league = await newLeague();
  const [yetis] = await nameTeams(league, ['Harbour Yetis']);
  expect(await outcomeOf(nameTeams(league, [' harbour  YETIS']))).toBe('leagues:refusal.nameTaken');
  const invite = () => inviteToLeague(league, { purpose: 'claim', teamId: yetis.id });
  const [first, second, manager] = [await invite(), await invite(), await server.signUp()];

  expect(await manager.call('leagues.previewInvite', first)).toMatchObject({ team: { abbr: 'YET' } });
  await manager.call('leagues.acceptInvite', first);
  expect(await manager.call('leagues.previewInvite', first)).toMatchObject({ isAccepted: true });
  expect(await outcomeOf(league.organizer.call('leagues.previewInvite', first))).toBe(
    'leagues:refusal.invite.used',
  );
  expect(await accessOf(manager)).toMatchObject({
    teams: { [yetis.id]: { roles: ['admin'] } },
    leagueIds: [league.id],
  });
  expect(await cardOf(league, yetis)).toMatchObject({ status: 'joined' });
  expect(await outcomeOf(cast.player.call('leagues.acceptInvite', second))).toBe(
    'leagues:refusal.invite.withdrawn',
  );
});

test("the league shows a team's new name", async () => {
  const league = await newLeague();
  const team = await enterLeague(league, await foundTeam(await server.signUp()));
  await team.admin.call('teams.update', { ...team, teamId: team.id, name: 'Snow Owls' });
  expect(await cardOf(league, team)).toMatchObject({ name: 'Snow Owls', status: 'joined' });
});

test('the last organizer hands over before stepping down, and their invites go with them', async () => {
  const league = await newLeague();
  await enterLeague(league, cast.otherTeam);
  const stepDown = () =>
    league.organizer.call('leagues.removeOrganizer', { leagueId: league.id, userId: league.organizer.id });
  expect(await outcomeOf(stepDown())).toBe('leagues:refusal.lastOrganizer');

  const heir = await server.signUp();
  const wayBack = await inviteToLeague(league, { purpose: 'organizer' });
  await heir.call('leagues.acceptInvite', await inviteToLeague(league, { purpose: 'organizer' }));
  await stepDown();
  expect((await accessOf(heir)).organizerOf).toEqual([league.id]);
  expect((await accessOf(league.organizer)).organizerOf).toEqual([]);
  expect(await outcomeOf(league.organizer.call('leagues.acceptInvite', wayBack))).toBe(
    'leagues:refusal.invite.withdrawn',
  );
});

test('a league that no managed team is in closes when its last organizer steps down', async () => {
  const league = await newLeague();
  await nameTeams(league, ['Yetis']);
  await league.organizer.call('leagues.removeOrganizer', {
    leagueId: league.id,
    userId: league.organizer.id,
  });
  expect((await accessOf(league.organizer)).leagueIds).toEqual([]);
});

test('a withdrawn, expired or mistyped code says which, and an expired one is dropped after a month', async () => {
  const league = await newLeague();
  const withdrawn = await inviteToLeague(league);
  await league.organizer.call('leagues.withdrawInvites', { leagueId: league.id });
  const invite = await inviteToLeague(league);
  const preview = (fields) => outcomeOf(cast.admin.call('leagues.previewInvite', fields));
  expect([await preview(withdrawn), await preview(invite)]).toEqual([
    'leagues:refusal.invite.withdrawn',
    'accepted',
  ]);
  expect(await preview({ code: 'AAAA AAAA' })).toBe('leagues:refusal.invite.unknown');

  async function previewAfter(days) {
    server.clock.advance({ days });
    await dropOldInvites(server.contextFor());
    return preview(invite);
  }
  expect(await previewAfter(14)).toBe('leagues:refusal.invite.expired');
  expect(await previewAfter(30)).toBe('leagues:refusal.invite.unknown');
});

test('an article tells members and guardians once, when it is first published, and keeps its date', async () => {
  const league = await newLeague();
  await enterLeague(league, cast.team);
  const article = { articleId: randomUUID(), leagueId: league.id, title: 'Playoff dates', body: 'Soon.' };
  const save = (fields) => league.organizer.call('leagues.saveArticle', { ...article, ...fields });
  const newsFor = async (person) =>
    (await server.notificationsOf(person))
      .filter(({ refId }) => refId === article.articleId)
      .map(({ text }) => text);

  await save({ published: false });
  expect(await newsFor(cast.player)).toEqual([]);
  await save({ published: true });
  const publishedAt = server.clock.now();
  server.clock.advance({ days: 1 });
  await save({ published: true, body: 'In March.' });

  expect(await server.read(`articles/${article.articleId}`)).toMatchObject({
    body: 'In March.',
    publishedAt,
  });
  const told = [`News from ${league.name}: Playoff dates`];
  expect(await Promise.all([cast.player, cast.guardian, cast.external].map(newsFor))).toEqual([
    told,
    told,
    [],
  ]);
});
