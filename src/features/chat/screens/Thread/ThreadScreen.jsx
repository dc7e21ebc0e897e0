import { readThreadId, takesPartIn, threadIdField } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Missing, ScreenFrame } from '@shared/components';
import { useSession } from '@shared/session';
import { DirectThread } from './components/DirectThread.jsx';
import { TeamThread } from './components/TeamThread.jsx';

export function ThreadScreen({ route: { params } }) {
  const { t } = useTranslation('chat');
  const { uid, access } = useSession();
  const { threadId } = params;

  if (!threadIdField.safeParse(threadId).success || !takesPartIn(uid, access, threadId)) {
    return (
      <ScreenFrame title={t('title')}>
        <Missing />
      </ScreenFrame>
    );
  }
  const { teamId } = readThreadId(threadId);
  return teamId ? <TeamThread threadId={threadId} teamId={teamId} /> : <DirectThread threadId={threadId} />;
}
