import { doc } from 'firebase/firestore';

const documentIn = (collection) => (id) => ({
  queryKey: ['session', collection, id],
  source: (db) => doc(db, collection, id),
  enabled: Boolean(id),
});

export const sessionQueries = {
  user: documentIn('users'),
  access: documentIn('access'),
  profile: documentIn('profiles'),
};
