export const gameKeys = {
  game: (gameId) => ['games', 'game', gameId],
  log: (gameId) => ['games', 'log', gameId],
  weeks: ['games', 'week'],
  week: (scope) => [...gameKeys.weeks, scope],
};
