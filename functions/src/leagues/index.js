export const leagues = {};
