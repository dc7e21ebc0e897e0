import { Refusal } from '@rinkday/domain';

/** Offline, a Firestore write neither resolves nor rejects. This gives up waiting; the write may still land later. */
export function confirmed(write, timeoutMs = 10_000) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Refusal('refusal.unreachable')), timeoutMs);
    write.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
