import { currentSeasonOf, organizesLeague } from '@rinkday/domain';
import { useQuery } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit/array';
import { combineQueries, useLivePages, useLiveQueries, useLiveQuery } from '@shared/data';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';
import {
  articleList,
  latestArticles,
  leagueDocument,
  seasonGames,
  seasonList,
  seriesGames,
} from './leagueApi.js';
import { leagueKeys } from './leagueKeys.js';

const NEWS_ON_HOME = 2;

const documentQuery = (name, id) => ({
  queryKey: leagueKeys.document(name, id),
  source: (db) => leagueDocument(db, name, id),
  enabled: Boolean(id),
});

export const useOrganizes = (leagueId) => organizesLeague(useSession().access, leagueId);

export const useLeague = (leagueId) => useLiveQuery(documentQuery('leagues', leagueId));

export const useMyLeagues = () =>
  useLiveQueries(useSession().access.leagueIds.map((leagueId) => documentQuery('leagues', leagueId)));

export const useCurrentSeasonId = (league) => currentSeasonOf(league, useSession().access.memberTeamIds);

export const useSeason = (seasonId) => useLiveQuery(documentQuery('seasons', seasonId));

/** `[season, standings]` */
export const useSeasonStandings = (seasonId) =>
  combineQueries([useSeason(seasonId), useLiveQuery(documentQuery('standings', seasonId))]);

/** Every fixture and the draft, for organizers. */
export const useSchedule = (seasonId) => useLiveQuery(documentQuery('schedules', seasonId));

export function useSeasons(leagueId) {
  const withDrafts = useOrganizes(leagueId);
  return useLivePages({
    queryKey: leagueKeys.seasons(leagueId, withDrafts),
    source: (db) => seasonList(db, leagueId, withDrafts),
    pageSize: 10,
  });
}

export const useSeasonGames = (season, played) =>
  useLivePages({
    queryKey: leagueKeys.games(season.id, { played }),
    source: (db) => seasonGames(db, season, played),
  });

export const useSeriesGames = (season, seriesId) =>
  useLiveQuery({
    queryKey: leagueKeys.games(season.id, { seriesId }),
    source: (db) => seriesGames(db, season, seriesId),
  });

export const useArticle = (articleId) => useLiveQuery(documentQuery('articles', articleId));

export const useArticles = (leagueId, published) =>
  useLivePages({
    queryKey: leagueKeys.articles(leagueId, published),
    source: (db) => articleList(db, leagueId, published),
    pageSize: 10,
  });

function newestArticles(queries) {
  const articles = queries.flatMap(({ data }) => data ?? []);
  return orderBy(articles, ['publishedAt'], ['desc']).slice(0, NEWS_ON_HOME);
}

export const useLatestArticles = () =>
  useLiveQueries(
    useSession().access.leagueIds.map((leagueId) => ({
      queryKey: leagueKeys.latestArticles(leagueId),
      source: (db) => latestArticles(db, leagueId, NEWS_ON_HOME),
    })),
    newestArticles,
  );

export function useLeagueInvite(code) {
  const { callServer } = useServices();
  return useQuery({
    queryKey: leagueKeys.invitePreview(code),
    queryFn: () => callServer('leagues.previewInvite', { code }),
    gcTime: 0,
  });
}
