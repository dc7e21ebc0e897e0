import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

const ofLeague = (db, name, leagueId, ...constraints) =>
  query(collection(db, name), where('leagueId', '==', leagueId), ...constraints);

const ofSeason = (db, season, ...constraints) =>
  ofLeague(db, 'games', season.leagueId, where('seasonId', '==', season.id), ...constraints);

export const leagueDocument = (db, name, id) => doc(db, name, id);

export const seasonList = (db, leagueId, withDrafts) =>
  ofLeague(
    db,
    'seasons',
    leagueId,
    where('state', 'in', ['active', 'finished', ...(withDrafts ? ['draft'] : [])]),
    orderBy('firstDay', 'desc'),
    orderBy('createdAt', 'desc'),
  );

export const seasonGames = (db, season, played) =>
  played
    ? ofSeason(db, season, where('state', '==', 'final'), orderBy('start', 'desc'))
    : ofSeason(db, season, where('state', 'in', ['scheduled', 'live']), orderBy('start'));

export const seriesGames = (db, season, seriesId) => ofSeason(db, season, where('seriesId', '==', seriesId));

export const articleList = (db, leagueId, published) =>
  ofLeague(
    db,
    'articles',
    leagueId,
    where('published', '==', published),
    orderBy(published ? 'publishedAt' : 'updatedAt', 'desc'),
  );

export const latestArticles = (db, leagueId, count) => query(articleList(db, leagueId, true), limit(count));
