export * from './access.js';
export * from './invite.js';
export * from './joining.js';
export * from './permissions.js';
export * from './spot.js';
export * from './team.js';
