import { useNavigation } from '@react-navigation/native';
import { isGranted, teamThreadId } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice } from '@shared/components';
import { useSession } from '@shared/session';
import { space } from '@shared/theme';
import { useTeammates } from '../hooks/useTeammates.js';
import { useReports } from '../services/chatQueries.js';
import { Composer } from './Composer.jsx';
import { Conversation } from './Conversation.jsx';

function ReportsNotice({ teamId }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const count = useReports(teamId).data?.length;
  if (!count) return null;
  return (
    <Notice
      tone="warning"
      icon="flag-outline"
      text={t('report.waiting', { count })}
      action={{ label: t('report.review'), onPress: () => navigation.navigate('Reports', { teamId }) }}
      style={styles.notice}
    />
  );
}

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

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.gutter, marginVertical: space.sm },
});
