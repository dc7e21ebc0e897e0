import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@shared/feedback';
import { useReverseEntry } from '../services/financeMutations.js';

/** `reverse({ teamId, entryId }, kind)` asks first. `kind` is 'payment' or 'entry'. */
export function useAskToReverse() {
  const { t } = useTranslation('finances');
  const { attempt, pendingInput } = useReverseEntry();

  async function reverse(ids, kind) {
    const question = {
      title: t(`reverse.${kind}.title`),
      text: t(`reverse.${kind}.text`),
      destructive: true,
    };
    if (await askToConfirm({ ...question, confirmLabel: t(`reverse.${kind}.action`) })) attempt(ids);
  }

  return { reverse, pendingId: pendingInput?.entryId };
}
