export const eventsFeature = { name: 'events', strings: {}, routes: [] };
