export const statKeys = {
  team: (teamId) => ['stats', 'team', teamId],
  season: (teamId, key) => ['stats', 'season', teamId, key],
  league: (leagueId, seasonId) => ['stats', 'league', leagueId, seasonId],
  career: (spotId) => ['stats', 'career', spotId],
  careers: (userId, onlyPublic) => ['stats', 'careers', userId, { onlyPublic }],
  recentLines: (spotId, leagueIds) => ['stats', 'recentLines', spotId, { leagueIds }],
  uncounted: (scope) => ['stats', 'uncounted', scope],
};
