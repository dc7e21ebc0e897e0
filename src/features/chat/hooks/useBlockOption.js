import { chatPersonIds } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { askToConfirm } from '@shared/feedback';
import { useSession } from '@shared/session';
import { useSetBlocked } from '../services/chatMutations.js';
import { useBlockedIds } from '../services/chatQueries.js';

/** The menu option that blocks or unblocks someone, or null for the user's own family. */
export function useBlockOption(userId, name) {
  const { t } = useTranslation('chat');
  const { uid, access } = useSession();
  const isBlocked = useBlockedIds().includes(userId);
  const { attempt } = useSetBlocked();
  if (chatPersonIds(uid, access).includes(userId)) return null;

  const question = {
    title: t('block.question', { name }),
    text: t('block.text'),
    confirmLabel: t('block.confirm'),
    destructive: true,
  };
  return {
    label: t(isBlocked ? 'block.undoFor' : 'block.action', { name }),
    icon: 'account-cancel-outline',
    destructive: !isBlocked,
    async onPress() {
      if (isBlocked || (await askToConfirm(question))) attempt({ userId, blocked: !isBlocked });
    },
  };
}
