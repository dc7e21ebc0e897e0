export const chatFeature = { name: 'chat', strings: {}, routes: [] };
