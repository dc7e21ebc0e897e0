import { randomUUID } from 'node:crypto';
import { dayOf, SEASON_DEFAULTS, shiftDay } from '@rinkday/domain';
import { readDoc } from '../../functions/src/core/index.js';

export async function foundLeague(
  organizer,
  { name = 'Northtown Night League', timeZone = 'America/Toronto' } = {},
) {
  const { leagueId } = await organizer.call('leagues.save', { leagueId: randomUUID(), name, timeZone });
  return { id: leagueId, name, timeZone, organizer };
}

export const inviteToLeague = (league, fields) =>
  league.organizer.call('leagues.invite', {
    inviteId: randomUUID(),
    leagueId: league.id,
    purpose: 'team',
    ...fields,
  });

/** The team's admin accepts an invite. */
export async function enterLeague(league, team) {
  const { code } = await inviteToLeague(league);
  await team.admin.call('leagues.acceptInvite', { code, teamId: team.id });
  return team;
}

/** Teams that nobody has claimed, as `{ id, name }`. */
export async function nameTeams(league, names) {
  const teams = names.map((name) => ({ id: randomUUID(), name }));
  for (const { id, name } of teams)
    await league.organizer.call('leagues.nameTeam', {
      leagueId: league.id,
      teamId: id,
      name,
      currency: 'CAD',
    });
  return teams;
}

/** A draft season that starts next week. `season.act('publish', input)` acts on it as the organizer. */
export async function planSeason(server, league, teams, overrides = {}) {
  const { firstDay = shiftDay(dayOf(server.contextFor().now, league.timeZone), { weeks: 1 }) } = overrides;
  const settings = {
    ...SEASON_DEFAULTS,
    seasonId: randomUUID(),
    leagueId: league.id,
    name: 'Winter',
    teamIds: teams.map(({ id }) => id),
    stages: [{ type: 'regular' }],
    firstDay,
    lastDay: shiftDay(firstDay, { months: 8 }),
    slots: ['19:30', '21:00', '22:30'].map((time) => ({ weekday: 4, time, rink: 'Larch Arena' })),
    ...overrides,
  };
  const { seasonId } = await league.organizer.call('leagues.saveSeason', settings);
  return {
    id: seasonId,
    league,
    settings,
    act: (action, input) => league.organizer.call(`leagues.${action}`, { seasonId, ...input }),
    read: (collection) => readDoc(server.db.doc(`${collection}/${seasonId}`)),
  };
}

/** Teams that are level keep the season's order. */
export const draftSchedule = ({ act, settings }, stageIndex = 0) =>
  act('generate', { stageIndex, fromDay: settings.firstDay, order: settings.teamIds });

/** Generates and publishes a stage, and returns its fixtures. */
export async function publishStage(season, stageIndex = 0) {
  await draftSchedule(season, stageIndex);
  await season.act('publish', { stageIndex });
  return (await season.read('schedules')).fixtures.filter((fixture) => fixture.stageIndex === stageIndex);
}

export const enterScore = ({ league }, { gameId }, home, away, fields) =>
  league.organizer.call('games.enterResult', {
    gameId,
    resultId: randomUUID(),
    home,
    away,
    decidedIn: 'regulation',
    forfeit: false,
    ...fields,
  });

export const enterWin = (season, fixture, teamId, [more, fewer] = [3, 1]) =>
  fixture.homeTeamId === teamId
    ? enterScore(season, fixture, more, fewer)
    : enterScore(season, fixture, fewer, more);

/** A series' fixtures as they stand now. `seriesId` is its round and slot: "1-0". */
export const seriesFixtures = async (season, seriesId) =>
  (await season.read('schedules')).fixtures.filter(({ series }) => series?.id === seriesId);
