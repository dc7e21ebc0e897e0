export * from './agenda.js';
export * from './attendance.js';
export * from './event.js';
export * from './eventForm.js';
export * from './lineup.js';
export * from './recurrence.js';
export * from './series.js';
