import { leagueAudience, teamAudience } from '@rinkday/domain';
import { addClip } from '../../dev/builders/chat.js';
import { addGame } from '../../dev/builders/games.js';
import { foundTeam, joinTeam } from '../../dev/builders/teams.js';
import { castTeam, MEMBERS, whoSucceeds } from '../support/cast.js';
import { startTestServer } from './support/testServer.js';

const LEAGUE_ID = 'night-league';
const server = startTestServer();
const readClip = (clipId) => server.read(`clips/${clipId}`);

async function arrange({ leagueId = LEAGUE_ID, awayFields } = {}) {
  const home = await foundTeam(await server.signUp());
  const away = await foundTeam(await server.signUp(), { name: 'Rusty Blades', ...awayFields });
  const game = await addGame(server, { home, away, leagueId });
  return {
    home,
    away,
    upload: (fields) => addClip(server, { game, team: home, uploader: home.admin, ...fields }),
  };
}

test('a clip of two adult teams is for their league, until either is no longer marked adult', async () => {
  const { home, away, upload } = await arrange();
  const clipId = await upload();
  expect((await readClip(clipId)).audience).toBe(leagueAudience(LEAGUE_ID));

  await away.admin.call('teams.update', { ...away, teamId: away.id, adult: false });
  expect((await readClip(clipId)).audience).toBe(teamAudience(home.id));
});

test.each([
  ['a friendly', { leagueId: null }],
  ['a game against a youth team', { awayFields: { adult: false } }],
])("a clip of %s stays with the uploader's team", async (_title, options) => {
  const { home, upload } = await arrange(options);
  expect((await readClip(await upload())).audience).toBe(teamAudience(home.id));
});

test('a clip stays with the team when a minor plays among the adults, or has left and is tagged', async () => {
  const { home, away, upload } = await arrange();
  const { spotId } = await joinTeam(away, await server.signUp({ birthDate: '2010-06-01' }));
  expect((await readClip(await upload())).audience).toBe(teamAudience(home.id));

  await away.admin.call('teams.removeSpot', { teamId: away.id, spotId });
  expect((await readClip(await upload({ playerIds: [spotId] }))).audience).toBe(teamAudience(home.id));
});

test('only players of the two teams stay tagged', async () => {
  const { home, away, upload } = await arrange();
  const outsiders = await foundTeam(await server.signUp());
  const playerIds = [home, outsiders, away].map((team) => team.admin.spotId);
  expect((await readClip(await upload({ playerIds }))).playerIds).toEqual([
    home.admin.spotId,
    away.admin.spotId,
  ]);
});

describe('moderation', () => {
  let cast;
  let game;
  beforeAll(async () => {
    cast = await castTeam(server);
    game = await addGame(server, { home: cast.team, away: cast.otherTeam });
  });
  const upload = () => addClip(server, { game, team: cast.team, uploader: cast.player });
  const report = (person, clipId) => person.call('clips.report', { clipId, reason: 'inappropriate' });
  const reportsOf = (clipId) => server.readAll('messageReports', 'clipId', clipId);

  test("whoever sees a clip can report it to the admins of its uploader's team", async () => {
    const clipId = await upload();
    expect(await whoSucceeds(cast, (person) => report(person, clipId))).toEqual(MEMBERS);
    expect(await reportsOf(clipId)).toMatchObject([
      { teamId: cast.team.id, reasons: ['inappropriate'], message: { authorId: cast.player.id } },
    ]);
    expect(await server.notificationsOf(cast.admin)).toContainEqual(
      expect.objectContaining({ kind: 'clipReported' }),
    );

    expect(await whoSucceeds(cast, (person) => person.call('clips.dismissReport', { clipId }))).toEqual([
      'admin',
    ]);
    expect(await reportsOf(clipId)).toEqual([]);
    expect(await readClip(clipId)).not.toBeNull();
  });

  test('an admin leaves a report of their own clip to another admin', async () => {
    const { home, upload: uploadAsAdmin } = await arrange({ leagueId: null });
    const other = await joinTeam(home, await server.signUp(), { role: 'admin' });
    const clipId = await uploadAsAdmin();
    await report(other, clipId);
    const dismiss = (person) => person.call('clips.dismissReport', { clipId });
    await expect(dismiss(home.admin)).rejects.toMatchObject({ reason: 'refusal.notAllowed' });
    await dismiss(other);
    expect(await reportsOf(clipId)).toEqual([]);
  });

  test('a report ends with its clip', async () => {
    const clipId = await upload();
    await report(cast.coach, clipId);
    await cast.admin.call('clips.remove', { clipId });
    expect(await reportsOf(clipId)).toEqual([]);
  });

  test("a clip's minute and tags are changed by its uploader or their team's admin", async () => {
    const clipId = await upload();
    const playerIds = [cast.coach.spotId, 'on-neither-team'];
    const edit = (person) => person.call('clips.edit', { clipId, minute: '7.12', playerIds });
    expect(await whoSucceeds(cast, edit)).toEqual(['player', 'admin']);
    expect(await readClip(clipId)).toMatchObject({ minute: '7:12', playerIds: [cast.coach.spotId] });
  });

  test("a clip is removed by its uploader or their team's admin", async () => {
    async function remove(person) {
      const clipId = await upload();
      await person.call('clips.remove', { clipId });
      await person.call('clips.remove', { clipId });
      expect(await readClip(clipId)).toBeNull();
    }
    expect(await whoSucceeds(cast, remove)).toEqual(['player', 'admin']);
  });
});

test("a person's clips are in their export, and go with their account, as do their tags", async () => {
  const { home, upload } = await arrange();
  const player = await joinTeam(home, await server.signUp());
  const ownId = await upload({ uploader: player });
  const taggedId = await upload({ playerIds: [player.spotId, home.admin.spotId] });
  const { clips } = await server.contextFor().announce('personExported', { user: player, spots: [] });
  expect(clips).toMatchObject([{ id: ownId, createdAt: server.clock.now() }]);

  await player.call('accounts.deleteAccount');
  expect(await readClip(ownId)).toBeNull();
  expect((await readClip(taggedId)).playerIds).toEqual([home.admin.spotId]);
});
