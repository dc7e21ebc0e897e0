import { useEffect, useState } from 'react';
import { useIsOnline } from '@shared/data';

const LONGEST_WAIT_MS = 4000;

/** Whether to wait for what is loading. A weak signal must not hold up a face-off, and none is not waited for. */
export function useBriefWait(isLoading) {
  const isOnline = useIsOnline();
  const mayArrive = isLoading && isOnline;
  const [isWaiting, setWaiting] = useState(mayArrive);
  if (isWaiting && !mayArrive) setWaiting(false);

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setWaiting(false), LONGEST_WAIT_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  return isWaiting;
}
