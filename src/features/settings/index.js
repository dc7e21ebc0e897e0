export const settingsFeature = { name: 'settings', strings: {}, routes: [] };
