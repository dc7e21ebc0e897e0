import { isMember, NO_TEAM_TOTALS, NO_TOTALS } from '@rinkday/domain';
import { intersection, uniqBy } from 'es-toolkit/array';
import { useLiveQueries, useLiveQuery } from '@shared/data';
import { useSession } from '@shared/session';
import {
  careerDoc,
  careersOf,
  leagueSeasonTotals,
  recentLines,
  teamSeasonTotals,
  teamTotalsDoc,
  uncountedGames,
} from './statApi.js';
import { statKeys } from './statKeys.js';

const orNoTeamTotals = (totals) => totals ?? NO_TEAM_TOTALS;
const onlyOrNoTotals = ([totals]) => totals ?? NO_TOTALS;

export const useTeamTotals = (teamId) =>
  useLiveQuery({
    queryKey: statKeys.team(teamId),
    source: (db) => teamTotalsDoc(db, teamId),
    select: orNoTeamTotals,
  });

export const useSeasonTotals = (teamId, key) =>
  useLiveQuery({
    queryKey: statKeys.season(teamId, key),
    source: (db) => teamSeasonTotals(db, teamId, key),
    select: onlyOrNoTotals,
    enabled: Boolean(key),
  });

/** Each team's totals of the regular season, and of the playoffs. */
export const useLeagueTotals = (leagueId, seasonId) =>
  useLiveQuery({
    queryKey: statKeys.league(leagueId, seasonId),
    source: (db) => leagueSeasonTotals(db, leagueId, seasonId),
  });

export const useCareer = (spotId) =>
  useLiveQuery({ queryKey: statKeys.career(spotId), source: (db) => careerDoc(db, spotId) });

/** A person's careers, one for each team, as far as this user may see them. */
export function useCareers(userId) {
  const { uid, access } = useSession();
  const onlyPublic = userId !== uid && !access.dependentIds.includes(userId);
  return useLiveQuery({
    queryKey: statKeys.careers(userId, onlyPublic),
    source: (db) => careersOf(db, userId, onlyPublic),
  });
}

/** A spot's latest stat lines. From outside its team only those of a shared league can be read, if any. */
export function useRecentLines(team, spot, count) {
  const { access } = useSession();
  const leagueIds = isMember(access, team.id) ? null : intersection(team.leagueIds, access.leagueIds);
  return useLiveQuery({
    queryKey: statKeys.recentLines(spot.id, leagueIds),
    source: (db) => recentLines(db, spot, leagueIds, count),
    enabled: leagueIds?.length !== 0,
  });
}

export const useUncountedGames = (scopes, isWanted) =>
  useLiveQueries(
    scopes.map((scope) => ({
      queryKey: statKeys.uncounted(scope),
      source: (db) => uncountedGames(db, scope),
    })),
    (queries) => uniqBy(queries.flatMap(({ data }) => data ?? []).filter(isWanted), ({ id }) => id),
  );
