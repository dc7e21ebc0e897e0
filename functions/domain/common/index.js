export * from './codes.js';
export * from './fields.js';
export * from './format.js';
export * from './refusal.js';
export * from './text.js';
export * from './time.js';
export * from './typedDay.js';
