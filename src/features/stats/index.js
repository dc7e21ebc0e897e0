export const statsFeature = { name: 'stats', strings: {}, routes: [] };
