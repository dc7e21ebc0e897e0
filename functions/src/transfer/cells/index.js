export * from './days.js';
export * from './times.js';
export * from './words.js';
export * from './zones.js';
