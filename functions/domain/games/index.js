export * from './game.js';
export * from './gameRules.js';
