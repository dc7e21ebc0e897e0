import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';
import { useSteadyCallback } from '../hooks/index.js';

/** The same control, drawn again only when its look changes. Its props but `onPress` must be plain data. */
export function withSteadyPress(Control) {
  const Kept = memo(Control, isEqual);
  return function Steady({ onPress, ...props }) {
    return <Kept onPress={useSteadyCallback(onPress)} {...props} />;
  };
}
