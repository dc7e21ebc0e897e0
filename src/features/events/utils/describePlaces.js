import { openPlaces } from '@rinkday/domain';
import { joinFacts } from '@shared/libs/joinFacts.js';

/** "Skaters: 3 of 16 open · Goalies: full", or nothing for an event with no limit. */
export function describePlaces(event, t) {
  const { capacity, goalieCapacity } = event;
  const describe = (pool, position, limit) =>
    limit !== null &&
    t('places.open', { pool: t(`places.${pool}`), count: openPlaces(event, position), limit });
  return joinFacts(
    describe(goalieCapacity === null ? 'all' : 'skaters', 'F', capacity),
    describe('goalies', 'G', goalieCapacity),
  );
}
