export const gamesFeature = { name: 'games', strings: {}, routes: [] };
