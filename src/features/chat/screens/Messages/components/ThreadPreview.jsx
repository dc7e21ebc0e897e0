import { tidyText } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useDraft, useOutgoing } from '@features/chat/hooks/useOutbox.js';
import { usePersonName } from '@features/chat/hooks/useTeammates.js';
import { hiddenReason } from '@features/chat/utils/hiddenReason.js';
import { Text } from '@shared/components';
import { mediaKindOf } from '@shared/libs/media.js';
import { useSession } from '@shared/session';

/** A thread's last message in one line, unless one of the user's own is stuck or half written. */
export function ThreadPreview({ thread: { id, lastMessage, unread }, partnerId, teammates, blockedIds }) {
  const { t } = useTranslation('chat');
  const { uid } = useSession();
  const unsent = useOutgoing(id).findLast(({ status }) => status === 'unsent');
  const draft = tidyText(useDraft(id));
  const author = usePersonName(lastMessage?.authorId, teammates);

  function contentOf({ text, attachment }) {
    if (text) return tidyText(text);
    const kind = mediaKindOf(attachment.mimeType);
    return kind === 'document' ? attachment.name : t(`kind.${kind}`);
  }

  function describe() {
    if (unsent) return t('list.preview', { name: t('send.unsent'), text: contentOf(unsent) });
    if (draft && unread === 0) return t('list.preview', { name: t('list.draft'), text: draft });
    if (!lastMessage) return t('list.quiet');
    const hidden = hiddenReason(lastMessage, blockedIds);
    if (hidden) return t(`hidden.${hidden}`);
    const text = contentOf(lastMessage);
    if (lastMessage.authorId === partnerId) return text;
    return t('list.preview', { name: lastMessage.authorId === uid ? t('person.you') : author, text });
  }

  const tone = unread > 0 ? 'ink' : 'muted';
  return (
    <Text variant="caption" tone={unsent ? 'danger' : tone} numberOfLines={1}>
      {describe()}
    </Text>
  );
}
