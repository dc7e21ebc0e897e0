import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for good that calls the newest `callback`, so that memoized buttons need not be drawn again. */
export function useSteadyCallback(callback) {
  const newest = useRef(callback);
  useLayoutEffect(() => void (newest.current = callback));
  return useCallback((...args) => newest.current(...args), []);
}
