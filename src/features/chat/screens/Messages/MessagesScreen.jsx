import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BlankSlate, Button, LongList, QueryView, ScreenFrame } from '@shared/components';
import { useNow } from '@shared/hooks';
import { useSession } from '@shared/session';
import { space } from '@shared/theme';
import { ReportsNotice } from '../../components/ReportsNotice.jsx';
import { useTeammates } from '../../hooks/useTeammates.js';
import { useThreadList } from '../../hooks/useThreadList.js';
import { useBlockedIds, useIsModerator } from '../../services/chatQueries.js';
import { ThreadRow } from './components/ThreadRow.jsx';

function Threads({ navigation }) {
  const { t } = useTranslation('chat');
  const pages = useThreadList();
  const teammates = useTeammates(useSession().access.memberTeamIds);
  const blockedIds = useBlockedIds();
  const isModerator = useIsModerator();
  const now = useNow();

  const showBlocked = { label: t('block.title'), onPress: () => navigation.navigate('Blocked') };
  const empty = (
    <BlankSlate
      icon="message-outline"
      title={t('list.emptyTitle')}
      text={t('list.emptyText')}
      action={{ label: t('list.goToTeams'), onPress: () => navigation.navigate('Teams') }}
      secondAction={blockedIds.length > 0 && showBlocked}
    />
  );
  const newMessage = (
    <Button
      compact
      icon="square-edit-outline"
      label={t('newMessage')}
      onPress={() => navigation.navigate('NewMessage')}
    />
  );
  const blockedLink = (
    <Button compact kind="quiet" icon="account-cancel-outline" style={styles.blocked} {...showBlocked} />
  );

  return (
    <>
      {isModerator && <ReportsNotice teamId={null} />}
      <QueryView query={pages} empty={empty}>
        {(threads) => (
          <LongList
            data={threads}
            pages={pages}
            header={newMessage}
            renderRow={(thread) => (
              <ThreadRow thread={thread} teammates={teammates} blockedIds={blockedIds} now={now} />
            )}
            {...(blockedIds.length > 0 && { ListFooterComponent: blockedLink })}
          />
        )}
      </QueryView>
    </>
  );
}

export const MessagesScreen = (props) => (
  <ScreenFrame>
    <Threads {...props} />
  </ScreenFrame>
);

const styles = StyleSheet.create({
  blocked: { marginTop: space.md },
});
