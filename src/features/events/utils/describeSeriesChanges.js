import { countChanges } from '@rinkday/domain';

/** A line for each kind of change among the steps, such as "2 events are added." */
export function describeSeriesChanges(steps, t) {
  const counts = countChanges(steps);
  return ['moved', 'added', 'dropped']
    .filter((change) => counts[change])
    .map((change) => t(`series.${change}`, { count: counts[change] }))
    .join('\n');
}
