import { isGranted, readThreadId, REPORT_REASONS } from '@rinkday/domain';
import { noop } from 'es-toolkit/function';
import { useTranslation } from 'react-i18next';
import { OptionsSheet } from '@shared/components';
import { askToChoose, askToConfirm, copyText, showToast } from '@shared/feedback';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';
import { useBlockOption } from '../hooks/useBlockOption.js';
import { usePersonName } from '../hooks/useTeammates.js';
import { useWriteTo } from '../hooks/useWriteTo.js';
import { useRemoveMessage, useReportMessage } from '../services/chatMutations.js';

/** What the user can do with the message that they held. */
export function MessageOptions({ threadId, message, teammates, onClose }) {
  const { t } = useTranslation('chat');
  const { media } = useServices();
  const { uid, access } = useSession();
  const { authorId, text, attachment, status } = message;
  const name = usePersonName(authorId, teammates);
  const blockOption = useBlockOption(authorId, name);
  const writeTo = useWriteTo(authorId, name);
  const removal = useRemoveMessage();
  const reporting = useReportMessage();

  const { teamId } = readThreadId(threadId);
  const place = { threadId, messageId: message.id };
  const isOwn = authorId === uid;
  const isStored = !status || status === 'sent';
  const mayRemove = isStored && (isOwn || (teamId && isGranted(access, teamId, 'manageTeam')));

  async function remove() {
    const question = { title: t('options.deleteTitle'), text: t('options.deleteText') };
    if (!(await askToConfirm({ ...question, confirmLabel: t('action.delete'), destructive: true }))) return;
    removal.attempt(place, () => isOwn && attachment && media.remove(attachment.storageKey).catch(noop));
  }

  async function report() {
    const reason = await askToChoose({
      title: t('report.question'),
      text: t(teamId ? 'report.toAdmins' : 'report.toOperator'),
      choices: REPORT_REASONS.map((value) => ({ value, label: t(`report.reason.${value}`) })),
    });
    if (reason) reporting.attempt({ ...place, reason }, () => showToast(t('report.sent')));
  }

  const options = [
    text && { label: t('action.copy'), icon: 'content-copy', onPress: () => copyText(text) },
    teamId && writeTo,
    !isOwn && { label: t('report.action'), icon: 'flag-outline', onPress: report },
    blockOption,
    mayRemove && { label: t('action.delete'), icon: 'trash-can-outline', destructive: true, onPress: remove },
  ];
  return <OptionsSheet title={isOwn ? t('person.you') : name} options={options} onClose={onClose} />;
}
