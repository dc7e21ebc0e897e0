import { pick } from 'es-toolkit/object';
import { z } from 'zod';
import { codeField, idField, lineField, optionalField, timeZoneField } from '../common/index.js';
import { teamSchema } from '../teams/index.js';

export const LEAGUE_TEAM_LIMIT = 64;

export const leagueSchema = z.object({ leagueId: idField, name: lineField(60), timeZone: timeZoneField });

/** A team that an organizer adds for its manager to claim later. */
export const namedTeamSchema = teamSchema
  .pick({ teamId: true, name: true, currency: true })
  .extend({ leagueId: idField });

export const leagueInviteSchema = z.object({
  inviteId: idField,
  leagueId: idField,
  purpose: z.enum(['team', 'claim', 'organizer']),
  teamId: optionalField(idField),
});

export const acceptLeagueInviteSchema = z.object({ code: codeField, teamId: optionalField(idField) });

/** What a league keeps of a team, so that a table needs no read for each. `status` is joined, unclaimed or left. */
export const leagueCardOf = (team, status) => ({
  ...pick(team, ['name', 'abbr', 'colorPrimary', 'colorSecondary', 'logoKey']),
  status,
});

export const playsInLeague = (league, teamId) =>
  ['joined', 'unclaimed'].includes(league.teams[teamId]?.status);

/** The league's present teams, by name. */
export const teamsOfLeague = (league) =>
  Object.entries(league.teams)
    .filter(([id]) => playsInLeague(league, id))
    .map(([id, card]) => ({ ...card, id }))
    .sort((a, b) => a.name.localeCompare(b.name));

/** The season that a league opens on for a member of `teamIds`: the one published last, of their own if any. */
export function currentSeasonOf({ currentSeasonId, seasonIdByTeam = {} }, teamIds) {
  const ownIds = teamIds.map((teamId) => seasonIdByTeam[teamId]).filter(Boolean);
  return ownIds.includes(currentSeasonId) ? currentSeasonId : (ownIds[0] ?? currentSeasonId);
}

export const organizesLeague = (access, leagueId) => access.organizerOf.includes(leagueId);
