import { startTransition, useOptimistic } from 'react';
import { afterPaint } from '../libs/afterPaint.js';
import { useSteadyCallback } from './useSteadyCallback.js';

/**
 * `[shown, choose]`, for a control that changes what a screen shows: the control answers first, and the screen
 * follows. Not for a value that gets saved, which the next tap must already find.
 */
export function useViewChoice(value, onChange) {
  const [shown, show] = useOptimistic(value);
  const choose = useSteadyCallback((choice) =>
    startTransition(async () => {
      show(choice);
      // A change of the route's params cannot be a transition, and would hold up the answer.
      await afterPaint();
      startTransition(() => onChange(choice));
    }),
  );
  return [shown, choose];
}
