import { formatSeconds, periodLength, secondsInto } from '@rinkday/domain';
import { useClockDirection } from '../store/useClockDirection.js';

/** `face(moment)` is what the rink's clock shows. `flip` turns shown seconds into elapsed ones, and back. */
export function useClockFace(rules) {
  const { countsDown } = useClockDirection();
  const flip = (period, seconds) => (countsDown ? periodLength(rules, period) - seconds : seconds);
  return {
    countsDown,
    flip,
    face: (moment) => formatSeconds(flip(moment.period, secondsInto(rules, moment))),
  };
}
