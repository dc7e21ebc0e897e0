export const clipsFeature = { name: 'clips', strings: {}, routes: [] };
