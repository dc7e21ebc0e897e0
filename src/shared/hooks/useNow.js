import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const readClock = () => new Date().toISOString();

/** The current instant, renewed at each interval and when the app comes back to the front. */
export function useNow(intervalMs = 60_000) {
  const [now, setNow] = useState(readClock);
  useEffect(() => {
    const tick = () => setNow(readClock());
    const timer = setInterval(tick, intervalMs);
    const subscription = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}
