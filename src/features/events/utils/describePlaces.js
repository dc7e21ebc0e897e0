import { openPlaces } from '@rinkday/domain';
import { joinFacts } from '@shared/libs/joinFacts.js';

/** "3 of 16 skater places open · 1 of 2 goalie places open", or nothing for an event with no limit. */
export function describePlaces(event, t) {
  const { capacity, goalieCapacity } = event;
  const describe = (pool, position, count) =>
    count !== null && t(`places.${pool}`, { open: openPlaces(event, position), count });
  return joinFacts(
    describe(goalieCapacity === null ? 'all' : 'skaters', 'F', capacity),
    describe('goalies', 'G', goalieCapacity),
  );
}
