import { useLiveQuery } from '../data/index.js';
import { sessionQueries } from './sessionQueries.js';

/** Anyone's public name, position and hand; null for a deleted account. */
export const useProfile = (userId) => useLiveQuery(sessionQueries.profile(userId));
