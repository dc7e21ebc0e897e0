import { manageKitty, setSystemPrices, suggestBirthday } from '../../dev/builders/finances.js';
import { addGame, play, playGame, recordEvents } from '../../dev/builders/games.js';
import { addSpot, foundTeam, joinTeam } from '../../dev/builders/teams.js';
import { voidGame } from '../../functions/src/games/index.js';
import { detailsOf } from '../../functions/src/transfer/roster/spotDetails.js';
import { startTestServer } from './support/testServer.js';

const server = startTestServer();

let team;
beforeEach(async () => {
  team = await foundTeam(await server.signUp());
});

const suggestions = async () =>
  (await server.readAll('chargeSuggestions', 'teamId', team.id)).sort((a, b) =>
    (a.systemCode + a.day).localeCompare(b.systemCode + b.day),
  );
const charges = () => server.readAll('charges', 'teamId', team.id);
const answer = ({ id }, confirm) => manageKitty(team, 'answerSuggestion', { suggestionId: id, confirm });
const kindsToldTo = async (person) => (await server.notificationsOf(person)).map(({ kind }) => kind);

describe('a 3–0 win by one scorer', () => {
  async function playWin(options) {
    const goalie = await addSpot(team, { typedName: 'Mika Aho', position: 'G' });
    const game = await addGame(server, { home: team });
    const events = await playGame(server, game, team.admin, {
      goalies: { home: goalie.spotId },
      plays: [1, 2, 3].map((period) => play.goal('home', `${period} 05:00`, team.admin.spotId)),
      ...options,
    });
    const correct = (line) => recordEvents(server, game, team.admin, [line]);
    return { game, goalie, correct, goal: events.find(({ kind }) => kind === 'goal') };
  }

  test('suggests a hat trick and a shutout once each, and only the confirmed one is charged', async () => {
    await setSystemPrices(team, { hatTrick: 1000, shutout: 500 });
    const { goalie, correct } = await playWin();
    const [hatTrick, shutout] = await suggestions();
    expect(shutout).toMatchObject({ systemCode: 'shutout', spotId: goalie.spotId, day: '2027-10-01' });
    expect(await charges()).toEqual([]);
    expect(await kindsToldTo(team.admin)).toContain('chargeSuggested');

    await Promise.all([answer(hatTrick, true), answer(hatTrick, true), answer(shutout, false)]);
    await correct(play.goal('home', '3 09:00', team.admin.spotId));
    expect(await suggestions()).toMatchObject([{ state: 'confirmed' }, { state: 'dismissed' }]);
    expect(await charges()).toMatchObject([
      { spotId: team.admin.spotId, title: 'Hat trick', amountMinor: 1000, dueDate: '2027-10-15' },
    ]);

    for (const { id } of [hatTrick, shutout])
      await manageKitty(team, 'restoreSuggestion', { suggestionId: id });
    expect(await suggestions()).toMatchObject([{ state: 'confirmed' }, { state: 'pending' }]);
  });

  test('withdraws what a correction undoes, and points out what was already charged', async () => {
    await setSystemPrices(team, { hatTrick: 1000, shutout: 500 });
    const { correct, goal } = await playWin();
    await correct(play.undo(goal));
    expect(await suggestions()).toMatchObject([{ systemCode: 'shutout' }]);

    await answer((await suggestions())[0], true);
    await correct(play.goal('away', '2 09:00', null));
    expect(await charges()).toMatchObject([{ title: 'Shutout', status: 'open' }]);
    expect(await kindsToldTo(team.admin)).toContain('featCorrected');
  });

  test('withdraws all of it when the game is voided', async () => {
    await setSystemPrices(team, { hatTrick: 1000 });
    const { game } = await playWin();
    expect(await suggestions()).toHaveLength(1);
    const batch = server.db.batch();
    voidGame(server, batch, game.id);
    await batch.commit();
    await server.runUpkeep();
    expect(await suggestions()).toEqual([]);
  });

  test('suggests nothing while the game is live', async () => {
    await setSystemPrices(team, { hatTrick: 1000, shutout: 500 });
    await playWin({ finish: false });
    expect(await suggestions()).toEqual([]);
  });

  test('suggests only what has a price, and no longer once that is turned off', async () => {
    await setSystemPrices(team, { shutout: 500 });
    await playWin();
    expect(await suggestions()).toMatchObject([{ systemCode: 'shutout' }]);
    await manageKitty(team, 'clearSystemPrice', { systemCode: 'shutout' });
    expect(await suggestions()).toEqual([]);
  });
});

describe('a birthday', () => {
  async function daysSuggestedBy(instant) {
    server.clock.set(instant);
    await server.runUpkeep();
    return (await suggestions()).map(({ day }) => day);
  }

  test("on 29 February comes once every year, by the team's clock, without the year of birth", async () => {
    team = await foundTeam(await server.signUp({ birthDate: '1992-02-29' }));
    await joinTeam(team, await server.signUp({ birthDate: '1992-02-29' }), { role: 'external' });
    await setSystemPrices(team, { birthday: 1500 });

    expect(await daysSuggestedBy('2028-02-29T04:45:00.000Z')).toEqual([]);
    expect(await daysSuggestedBy('2028-02-29T05:00:00.000Z')).toEqual(['2028-02-29']);
    expect(await daysSuggestedBy('2028-03-01T05:00:00.000Z')).toEqual(['2028-02-29']);
    expect(await daysSuggestedBy('2029-02-28T05:00:00.000Z')).toEqual(['2028-02-29', '2029-02-28']);
    expect((await suggestions())[0]).toEqual({
      id: expect.any(String),
      teamId: team.id,
      spotId: team.admin.spotId,
      systemCode: 'birthday',
      state: 'pending',
      day: '2028-02-29',
      gameId: null,
    });
  });

  test('that was imported for a player with no account counts, also when upkeep missed the day', async () => {
    const { spotId } = await addSpot(team, { typedName: 'Kai Meer' });
    await addSpot(team, { typedName: 'Ana Lind' });
    await server.db.doc(`spotDetails/${spotId}`).set(detailsOf({ teamId: team.id, birthDate: '2001-10-02' }));
    await setSystemPrices(team, { birthday: 1500 });
    expect(await daysSuggestedBy('2027-10-04T12:00:00.000Z')).toEqual(['2027-10-02']);
  });

  test('is withdrawn when the member leaves', async () => {
    await suggestBirthday(server, team);
    const [{ spotId }] = await suggestions();
    await team.admin.call('teams.removeSpot', { teamId: team.id, spotId });
    expect(await suggestions()).toEqual([]);
  });

  test('is forgotten with the account', async () => {
    await answer({ id: await suggestBirthday(server, team) }, false);
    const [{ spotId }] = await suggestions();
    const { userId } = await server.read(`memberships/${spotId}`);
    await server.actAs(await server.read(`users/${userId}`)).call('accounts.deleteAccount');
    expect(await suggestions()).toEqual([]);
  });
});
