export const financesFeature = { name: 'finances', strings: {}, routes: [] };
