import {
  foldText,
  idField,
  isGranted,
  LEAGUE_TEAM_LIMIT,
  leagueCardOf,
  namedTeamSchema,
  newTeam,
  organizesLeague,
  playsInLeague,
  Refusal,
  suggestAbbr,
  TEAM_COLORS,
  teamsOfLeague,
} from '@rinkday/domain';
import { minBy, omit, union, without } from 'es-toolkit';
import { z } from 'zod';
import { readDoc, requirePermission, requireThat, reviseDoc } from '../core/index.js';
import { changePeople } from '../people/index.js';
import { requireOrganizer } from './guards.js';
import { notifyOfLeague } from './notifyOfLeague.js';
import { reviseSeasonsOf } from './seasonListeners.js';

const COLORS_BY_CONTRAST = [
  'green',
  'purple',
  'gold',
  'berry',
  'blue',
  'orange',
  'teal',
  'red',
  'sky',
  'navy',
].map((name) => TEAM_COLORS[name]);

const teamRefSchema = z.object({ leagueId: idField, teamId: idField });

/** The caller has the consent of the team's admin, or the team has none yet. */
export function admitTeam(draft, league, team, status = 'joined') {
  if (!playsInLeague(league, team.id) && teamsOfLeague(league).length >= LEAGUE_TEAM_LIMIT)
    throw new Refusal('leagues:refusal.leagueFull', { params: { limit: LEAGUE_TEAM_LIMIT } });
  draft.set('teams', { ...team, leagueIds: union(team.leagueIds, [league.id]) });
  draft.set('leagues', { ...league, teams: { ...league.teams, [team.id]: leagueCardOf(team, status) } });
}

function leastUsedColor(league) {
  const worn = teamsOfLeague(league).map(({ colorPrimary }) => colorPrimary);
  return minBy(COLORS_BY_CONTRAST, (color) => worn.filter((other) => other === color).length);
}

function startNamedTeam({ now }, draft, league, fields) {
  for (const collection of ['rosters', 'publicRosters']) draft.set(collection, { id: fields.id, spots: {} });
  const { timeZone } = league;
  return {
    ...fields,
    colorPrimary: leastUsedColor(league),
    timeZone,
    createdBy: null,
    createdAt: now,
  };
}

/** Reads the team afresh, so that edits that overtake each other leave the latest. */
export async function refreshTeamCards({ db }, { after: { id: teamId } }) {
  const team = await readDoc(db.doc(`teams/${teamId}`));
  for (const leagueId of team.leagueIds) {
    await reviseDoc(
      db.doc(`leagues/${leagueId}`),
      ({ teams }) =>
        teams[teamId] && { teams: { ...teams, [teamId]: leagueCardOf(team, teams[teamId].status) } },
    );
  }
}

export const teamActions = {
  /** Adds a team by name, or renames one that nobody has claimed. */
  nameTeam: {
    schema: namedTeamSchema,
    async run(context, { leagueId, teamId, name, currency }) {
      requireOrganizer(context, leagueId);
      const change = await changePeople(context, async (draft) => {
        const [league, existing] = await Promise.all([
          draft.get('leagues', leagueId),
          draft.get('teams', teamId),
        ]);
        requireThat(!existing || league.teams[teamId]?.status === 'unclaimed');
        if (
          teamsOfLeague(league).some(
            (other) => other.id !== teamId && foldText(other.name) === foldText(name),
          )
        )
          throw new Refusal('leagues:refusal.nameTaken', { field: 'name' });
        const team = existing ?? startNamedTeam(context, draft, league, { id: teamId, currency });
        const after = newTeam({ ...team, name, abbr: suggestAbbr(name) });
        admitTeam(draft, league, after, 'unclaimed');
        return { before: existing, after };
      });
      if (change.before) await context.announce('teamChanged', change);
    },
  },

  /** An organizer who is also the team's admin needs no invite. */
  enterOwnTeam: {
    schema: teamRefSchema,
    async run(context, { leagueId, teamId }) {
      requireOrganizer(context, leagueId);
      requirePermission(context, teamId, 'manageTeam');
      await changePeople(context, async (draft) =>
        admitTeam(draft, await draft.get('leagues', leagueId), await draft.get('teams', teamId)),
      );
      await reviseSeasonsOf(context, { leagueId, teamId });
    },
  },

  /** Either side can end it. The team's results stay, and its games to come are cancelled. */
  removeTeam: {
    schema: teamRefSchema,
    async run(context, { leagueId, teamId }) {
      const { access } = context;
      requireThat(organizesLeague(access, leagueId) || isGranted(access, teamId, 'manageTeam'));
      const league = await changePeople(context, async (draft) => {
        const stored = await draft.get('leagues', leagueId);
        if (!stored?.teams[teamId]) return null;
        const team = await draft.get('teams', teamId);
        const seasons = await draft.find('seasons', 'teamIds', 'array-contains', teamId);
        const hasSeason = seasons.some((season) => season.leagueId === leagueId);
        // Its seasons still show its name and crest.
        const kept = hasSeason && { [teamId]: leagueCardOf(team, 'left') };
        draft.set('leagues', { ...stored, teams: { ...omit(stored.teams, [teamId]), ...kept } });
        draft.set('teams', { ...team, leagueIds: without(team.leagueIds, leagueId) });
        return stored;
      });
      await reviseSeasonsOf(context, { leagueId, teamId });
      if (!league || !playsInLeague(league, teamId)) return;
      await notifyOfLeague(context, league, {
        kind: 'teamLeftLeague',
        key: [teamId],
        renew: true,
        words: { team: league.teams[teamId].name },
        teamIds: [teamId],
        userIds: league.organizerIds,
        link: '/leagues',
      });
    },
  },
};
