export * from './clips.js';
export * from './messages.js';
export * from './reports.js';
export * from './threads.js';
