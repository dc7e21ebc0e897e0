import { Refusal, shiftInstant } from '@rinkday/domain';
import { hashedId } from './codes.js';
import { reviseDoc } from './revise.js';

/** Counts one use of `key` (any parts, stored hashed) and refuses past `limit` uses in `minutes`. */
export function limitRate({ db, now }, key, { limit, minutes }) {
  return reviseDoc(db.doc(`rateLimits/${hashedId(...key)}`), (current) => {
    if (!current || current.resetsAt <= now) return { uses: 1, resetsAt: shiftInstant(now, { minutes }) };
    if (current.uses < limit) return { uses: current.uses + 1 };
    const count = Math.ceil((Date.parse(current.resetsAt) - Date.parse(now)) / 60_000);
    throw new Refusal('refusal.tooOften', { params: { count } });
  });
}
