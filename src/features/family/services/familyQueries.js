import { compact, sortBy } from 'es-toolkit/array';
import { doc } from 'firebase/firestore';
import { combineQueries, useLiveQueries, useLiveQuery } from '@shared/data';
import { isDenied } from '@shared/libs/errors.js';
import { sessionQueries, useSession } from '@shared/session';

/** The private profile of the user or of one of their children. */
export const useFamilyMember = (userId) => useLiveQuery(sessionQueries.user(userId));

function eldestFirst(queries) {
  // A child who is no longer the user's may be denied before the access document says so.
  const query = combineQueries(queries.filter(({ error }) => !isDenied(error)));
  return { ...query, data: query.data && sortBy(compact(query.data), ['birthDate']) };
}

export const useChildren = () =>
  useLiveQueries(useSession().access.dependentIds.map(sessionQueries.user), eldestFirst);

export const useGuardianInvite = (childId) =>
  useLiveQuery({
    queryKey: ['family', 'guardianInvite', childId],
    source: (db) => doc(db, 'guardianInvites', childId),
  });
