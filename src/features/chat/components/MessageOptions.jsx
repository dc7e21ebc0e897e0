import { isGranted, readThreadId } from '@rinkday/domain';
import { noop } from 'es-toolkit/function';
import { useTranslation } from 'react-i18next';
import { OptionsSheet } from '@shared/components';
import { askToConfirm, copyText } from '@shared/feedback';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';
import { useBlockOption } from '../hooks/useBlockOption.js';
import { useReportOption } from '../hooks/useReportOption.js';
import { usePersonName } from '../hooks/useTeammates.js';
import { useWriteTo } from '../hooks/useWriteTo.js';
import { useRemoval } from '../services/chatMutations.js';

/** What the user can do with the message that they held. */
export function MessageOptions({ threadId, message, teammates, onClose }) {
  const { t } = useTranslation('chat');
  const { media } = useServices();
  const { uid, access } = useSession();
  const { authorId, text, attachment, status } = message;
  const name = usePersonName(authorId, teammates);
  const blockOption = useBlockOption(authorId, name);
  const writeTo = useWriteTo(authorId, name);
  const { teamId } = readThreadId(threadId);
  const place = { threadId, messageId: message.id };
  const removal = useRemoval(place);
  const reportOption = useReportOption(
    place,
    teamId,
    blockOption && { label: t('block.confirm'), onPress: blockOption.onPress },
  );

  const isOwn = authorId === uid;
  const isStored = !status || status === 'sent';
  const mayRemove = isStored && (isOwn || (teamId && isGranted(access, teamId, 'manageTeam')));

  async function remove() {
    const question = { title: t('options.deleteTitle'), text: t('options.deleteText') };
    if (!(await askToConfirm({ ...question, confirmLabel: t('action.delete'), destructive: true }))) return;
    removal.attempt(place, ({ keepsFile }) => {
      if (isOwn && attachment && !keepsFile) media.remove(attachment.storageKey).catch(noop);
    });
  }

  const options = [
    text && { label: t('action.copy'), icon: 'content-copy', onPress: () => copyText(text) },
    teamId && writeTo,
    !isOwn && reportOption,
    blockOption,
    mayRemove && { label: t('action.delete'), icon: 'trash-can-outline', destructive: true, onPress: remove },
  ];
  return <OptionsSheet title={isOwn ? t('person.you') : name} options={options} onClose={onClose} />;
}
