import { memo } from 'react';
import { useSteadyCallback } from '@features/games/hooks/useSteadyCallback.js';
import { Button } from '@shared/components';

/** The same control, which a new `onPress` alone does not draw again. Every entry makes one for the whole desk. */
export function withSteadyPress(Control) {
  const Kept = memo(Control);
  return function Steady({ onPress, ...props }) {
    return <Kept onPress={useSteadyCallback(onPress)} {...props} />;
  };
}

export const SteadyButton = withSteadyPress(Button);
