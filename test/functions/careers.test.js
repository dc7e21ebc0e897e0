import { addGame, play, playGame } from '../../dev/builders/games.js';
import { addSpot, foundTeam, joinTeam } from '../../dev/builders/teams.js';
import { startTestServer } from './support/testServer.js';

const server = startTestServer();

/** A team with an unclaimed spot that has scored once. */
async function teamWithScorer(fields) {
  const team = await foundTeam(await server.signUp(), fields);
  const { spotId } = await addSpot(team, { typedName: 'Ana Lind' });
  const game = await addGame(server, { home: team });
  await playGame(server, game, team.admin, {
    plays: [play.goal('home', '1 05:00', spotId, team.admin.spotId)],
  });
  return { team, spotId, game };
}

const goalsOf = async (person) =>
  (await server.readAll('careers', 'userId', person.id)).map(({ years }) => years[2027].players.goals);

test('a career follows its spot to whoever claims it, and away when it is unlinked', async () => {
  const { team, spotId } = await teamWithScorer();
  const wrong = await joinTeam(team, await server.signUp(), { spotId });
  expect(await goalsOf(wrong)).toEqual([1]);

  await team.admin.call('teams.unlinkSpot', { teamId: team.id, spotId, typedName: 'Ana Lind' });
  const right = await joinTeam(team, await server.signUp(), { spotId });
  expect(await goalsOf(wrong)).toEqual([]);
  expect(await goalsOf(right)).toEqual([1]);
});

test('a deleted person’s goals stay with the team and lead to nobody', async () => {
  const { team, spotId } = await teamWithScorer();
  const leaver = await joinTeam(team, await server.signUp(), { spotId });
  await leaver.call('accounts.deleteAccount');

  expect(await goalsOf(leaver)).toEqual([]);
  expect((await server.read(`teamTotals/${team.id}`)).players[spotId].goals).toBe(1);
  expect((await server.read(`rosters/${team.id}`)).spots[spotId].name).toBeNull();
});

test('a career on a youth team is private until its holder turns 18', async () => {
  const { team, spotId } = await teamWithScorer({ adult: false });
  const isPublic = async () => (await server.read(`careers/${spotId}`)).isPublic;
  expect(await isPublic()).toBe(false);
  await joinTeam(team, await server.signUp({ birthDate: '2009-10-03' }), { spotId });
  expect(await isPublic()).toBe(false);

  server.clock.advance({ days: 2 });
  await server.runUpkeep();
  expect(await isPublic()).toBe(true);
});

test('a person’s export has their own lines and nobody else’s', async () => {
  const { team, spotId, game } = await teamWithScorer();
  const { id } = await joinTeam(team, await server.signUp(), { spotId });
  const person = {
    user: await server.read(`users/${id}`),
    spots: [await server.read(`memberships/${spotId}`)],
  };
  const { stats } = await server.contextFor().announce('personExported', person);

  const lines = { players: expect.objectContaining({ goals: 1, assists: 0 }), goalies: null };
  expect(stats.careers).toEqual([
    {
      spotId,
      teamId: team.id,
      years: { 2027: lines },
      games: [{ gameId: game.id, start: game.start, ...lines }],
    },
  ]);
});
