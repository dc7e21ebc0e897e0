import { Refusal } from '@rinkday/domain';
import { i18n } from './i18n.js';

export const isDenied = (error) => error?.code === 'permission-denied';

function reasonFor(error) {
  if (error instanceof Refusal) return error.reason;
  if (isDenied(error)) return 'refusal.notAllowed';
  return error.code === 'unavailable' ? 'refusal.unreachable' : 'refusal.unexpected';
}

export const isUnexpected = (error) => reasonFor(error) === 'refusal.unexpected';

export const isUnreachable = (error) => reasonFor(error) === 'refusal.unreachable';

/** Any error, as a sentence for the user. */
export const describeError = (error) => i18n.t(reasonFor(error), { ...error.params });
