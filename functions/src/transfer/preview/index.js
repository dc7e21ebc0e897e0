export * from './interview.js';
export * from './pairUp.js';
export * from './remarks.js';
