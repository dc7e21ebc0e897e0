import { countChanges } from '@rinkday/domain';

/** "8 events move and keep their sign-ups. 2 events are added.", or nothing if no step changes anything. */
export function describeSeriesChanges(steps, t) {
  const counts = countChanges(steps);
  return ['moved', 'added', 'dropped']
    .filter((change) => counts[change])
    .map((change) => t(`series.${change}`, { count: counts[change] }))
    .join(' ');
}
