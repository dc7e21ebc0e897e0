import { Refusal } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Composer } from '@features/chat/components/Composer.jsx';
import { useSetBlocked } from '@features/chat/services/chatMutations.js';
import { useBlockedIds, useOpening, useThread } from '@features/chat/services/chatQueries.js';
import { describeError, isUnreachable } from '@shared/libs/errors.js';
import { useSession } from '@shared/session';

/** The composer of a direct thread, which the server opens and which a block closes. */
export function DirectComposer({ threadId, otherId }) {
  const { t } = useTranslation('chat');
  const { uid } = useSession();
  const { data: thread } = useThread(threadId);
  const isBlocked = useBlockedIds().includes(otherId);
  const setBlocked = useSetBlocked();
  const isOpened = Boolean(thread?.lastSentAt || thread?.openerIds.includes(uid));
  const { error } = useOpening(otherId, thread !== undefined && !isOpened);

  function whyClosed() {
    if (isBlocked) {
      const unblock = () => setBlocked.attempt({ userId: otherId, blocked: false });
      const action = { label: t('block.undo'), busy: setBlocked.isPending, onPress: unblock };
      return { text: t('thread.blocked'), action };
    }
    if (thread?.closed) return { text: t('thread.closed') };
    const isRefused = !isOpened && error instanceof Refusal && !isUnreachable(error);
    return isRefused && { text: describeError(error) };
  }

  return <Composer threadId={threadId} opensWithId={isOpened ? null : otherId} closedNotice={whyClosed()} />;
}
