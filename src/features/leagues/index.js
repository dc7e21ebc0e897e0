export const leaguesFeature = { name: 'leagues', strings: {}, routes: [] };
