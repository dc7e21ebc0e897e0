export const transferFeature = { name: 'transfer', strings: {}, routes: [] };
