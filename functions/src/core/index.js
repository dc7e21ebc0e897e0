export * from './codes.js';
export * from './documents.js';
export * from './guards.js';
export * from './rateLimit.js';
export * from './readAhead.js';
export * from './revise.js';
export * from './texts.js';
