import { countBy, range } from 'es-toolkit';
import { enterLeague, foundLeague, nameTeams, planSeason } from '../../../dev/builders/leagues.js';
import { foundTeam } from '../../../dev/builders/teams.js';
import { startTestServer } from './testServer.js';

export const ON = Array(3).fill('scheduled');
export const OFF = Array(3).fill('cancelled');

export const lastStageOf = async (season) => (await season.read('standings')).stages.at(-1);

/** A test server, with what the tests of seasons and of playoffs both ask of it. */
export function startSeasonServer() {
  const server = startTestServer();
  let organizer;
  beforeAll(async () => {
    organizer = await server.signUp();
  });

  /** A draft season of the Ice Owls, who have an admin, and further teams by name. */
  async function newSeason(teamCount, settings) {
    const [league, owls] = await Promise.all([foundLeague(organizer), server.signUp().then(foundTeam)]);
    await enterLeague(league, owls);
    const names = range(1, teamCount).map((number) => `Team ${number}`);
    const season = await planSeason(server, league, [owls, ...(await nameTeams(league, names))], settings);
    return { season, owls, teamIds: season.settings.teamIds };
  }

  const eventsOf = ({ gameId }) => server.readAll('events', 'gameId', gameId);
  return {
    server,
    newSeason,
    eventsOf,
    kindsTold: async (person) => countBy(await server.notificationsOf(person), ({ kind }) => kind),

    /** The game's state, then that of each team's event. */
    statesOf: async (fixture) => [
      (await server.read(`games/${fixture.gameId}`)).state,
      ...(await eventsOf(fixture)).map(({ status }) => status),
    ],
  };
}
