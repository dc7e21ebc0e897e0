import { ADULT_AGE, cityKeyOf, OLDEST_AGE, playerSearchSchema, profileOf } from '@rinkday/domain';
import { FieldPath } from 'firebase-admin/firestore';
import { readQuery } from '../core/index.js';

const PAGE_SIZE = 20;

export const searchActions = {
  searchPlayers: {
    schema: playerSearchSchema,
    async run({ db, now }, { position, city, ageFrom, ageTo, after }) {
      // By age and then id: an order by birth date would give birth dates away.
      let query = db
        .collection('users')
        .where('availableForHire', '==', true)
        .where('age', '>=', ageFrom ?? ADULT_AGE)
        .where('age', '<=', ageTo ?? OLDEST_AGE)
        .orderBy('age')
        .orderBy(FieldPath.documentId());
      if (position) query = query.where('position', '==', position);
      if (city) query = query.where('cityKey', '==', cityKeyOf(city));
      if (after) query = query.startAfter(after.age, after.id);

      const found = await readQuery(query.limit(PAGE_SIZE + 1));
      const players = found
        .slice(0, PAGE_SIZE)
        .map((user) => ({ ...profileOf(user, now), id: user.id, age: user.age, city: user.city }));
      const last = players.at(-1);
      return { players, next: found.length > PAGE_SIZE ? { age: last.age, id: last.id } : null };
    },
  },
};
