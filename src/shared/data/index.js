export { confirmed } from './confirmed.js';
export { useIsOnline } from './connection.js';
export { createOnce } from './createOnce.js';
export { useAction } from './useAction.js';
export { combineQueries, useLivePages, useLiveQueries, useLiveQuery } from './useLiveQuery.js';
