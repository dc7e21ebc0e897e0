export const familyFeature = { name: 'family', strings: {}, routes: [] };
