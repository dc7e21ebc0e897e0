import { compact, sortBy } from 'es-toolkit/array';
import { doc } from 'firebase/firestore';
import { useLiveQueries, useLiveQuery } from '@shared/data';
import { sessionQueries, useSession } from '@shared/session';

/** The private profile of the user or of one of their children. */
export const useFamilyMember = (userId) => useLiveQuery(sessionQueries.user(userId));

/** The eldest first. */
export function useChildren() {
  const query = useLiveQueries(useSession().access.dependentIds.map(sessionQueries.user));
  return { ...query, data: query.data && sortBy(compact(query.data), ['birthDate']) };
}

export const useGuardianInvite = (childId) =>
  useLiveQuery({
    queryKey: ['family', 'guardianInvite', childId],
    source: (db) => doc(db, 'guardianInvites', childId),
  });
