export * from './credentials.js';
export * from './family.js';
export * from './playerSearch.js';
export * from './profile.js';
