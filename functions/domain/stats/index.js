export * from './career.js';
export * from './columns.js';
export * from './leaderboard.js';
export * from './statLine.js';
export * from './statSeasons.js';
export * from './totals.js';
