import { useAction } from '@shared/data';
import { isUnreachable } from '@shared/libs/errors.js';

export const useEditClip = () => useAction('clips.edit');
export const useRemoveClip = () => useAction('clips.remove');

/** A removal that nobody waits for: without a signal it keeps trying for as long as the app is open. */
export const useAbandonClip = () =>
  useAction('clips.remove', { retry: (_tries, error) => isUnreachable(error) });
