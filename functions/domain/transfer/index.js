export * from './exporting.js';
export * from './importing.js';
export * from './inviting.js';
