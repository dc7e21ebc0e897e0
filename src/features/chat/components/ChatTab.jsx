import { isGranted, teamThreadId } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useSession } from '@shared/session';
import { useTeammates } from '../hooks/useTeammates.js';
import { Composer } from './Composer.jsx';
import { Conversation } from './Conversation.jsx';
import { ReportsNotice } from './ReportsNotice.jsx';

/** A team's chat, on its Chat tab and as a thread of its own. */
export function ChatTab({ team }) {
  const { t } = useTranslation('chat');
  const { access } = useSession();
  const threadId = teamThreadId(team.id);
  const teammates = useTeammates([team.id]);
  return (
    <>
      {isGranted(access, team.id, 'manageTeam') && <ReportsNotice teamId={team.id} />}
      <Conversation
        threadId={threadId}
        teammates={teammates}
        color={team.colorPrimary}
        emptyTitle={t('thread.emptyTitle')}
        emptyText={t('thread.emptyTeam')}
      />
      <Composer threadId={threadId} closedNotice={team.archived && { text: t('thread.archived') }} />
    </>
  );
}
