export const leagueKeys = {
  document: (collection, id) => ['leagues', collection, id],
  seasons: (leagueId, withDrafts) => ['leagues', 'seasonList', leagueId, { withDrafts }],
  games: (seasonId, filter) => ['leagues', 'games', seasonId, filter],
  articles: (leagueId, published) => ['leagues', 'articleList', leagueId, { published }],
  latestArticles: (leagueId) => ['leagues', 'latestArticles', leagueId],
  invitePreview: (code) => ['leagues', 'invitePreview', code],
};
