export const peopleFeature = { name: 'people', strings: {}, routes: [] };
