import { useTranslation } from 'react-i18next';
import { showToast } from '@shared/feedback';
import { useSetMuted } from '../services/chatMutations.js';
import { useReadMarks } from '../services/chatQueries.js';

/** The menu option that mutes or unmutes a thread. */
export function useMuteOption(threadId) {
  const { t } = useTranslation('chat');
  const isMuted = useReadMarks().mutedIds.includes(threadId);
  const setMuted = useSetMuted(threadId);
  return {
    label: t(isMuted ? 'thread.unmute' : 'thread.mute'),
    icon: isMuted ? 'bell-outline' : 'bell-off-outline',
    onPress: () =>
      setMuted(!isMuted, { onSuccess: () => showToast(t(isMuted ? 'thread.unmuted' : 'thread.muted')) }),
  };
}
