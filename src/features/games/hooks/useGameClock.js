import { momentAt } from '@rinkday/domain';
import { useCallback, useSyncExternalStore } from 'react';

const TICK_MS = 200;

export const momentNow = (clock) => momentAt(clock, new Date().toISOString());

/** Watches the period clock, and draws again only when the plain value that `select(moment)` gives changes. */
export function useGameClock(summary, select) {
  const { runningSince } = summary;
  const subscribe = useCallback(
    (onTick) => {
      const timer = runningSince && setInterval(onTick, TICK_MS);
      return () => clearInterval(timer);
    },
    [runningSince],
  );
  return useSyncExternalStore(subscribe, () => select(momentNow(summary)));
}

/** The entry that sets the clock to a moment, running or stopped. */
export const clockEntry = (moment, isRunning) => ({
  kind: 'clock',
  ...moment,
  runningSince: isRunning ? new Date().toISOString() : null,
});

/** The entries that stop the clock: none if it stands still. */
export const stoppingClock = (summary) =>
  summary.runningSince ? [clockEntry(momentNow(summary), false)] : [];
