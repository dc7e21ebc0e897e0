import { useTranslation } from 'react-i18next';
import { Avatar, BlankSlate, Button, ListRow, LongList, QueryView, ScreenFrame } from '@shared/components';
import { useSession } from '@shared/session';
import { usePersonName, useTeammates } from '../../hooks/useTeammates.js';
import { useSetBlocked } from '../../services/chatMutations.js';
import { useBlocks } from '../../services/chatQueries.js';

function BlockedRow({ userId, teammates }) {
  const { t } = useTranslation('chat');
  const name = usePersonName(userId, teammates);
  const { attempt, pendingInput } = useSetBlocked();
  const unblock = (
    <Button
      compact
      kind="secondary"
      label={t('block.undo')}
      aria-label={t('block.undoFor', { name })}
      busy={pendingInput?.userId === userId}
      onPress={() => attempt({ userId, blocked: false })}
    />
  );
  return <ListRow title={name} leading={<Avatar name={name} />} actions={unblock} />;
}

export function BlockedScreen() {
  const { t } = useTranslation('chat');
  const teammates = useTeammates(useSession().access.memberTeamIds);
  const empty = (
    <BlankSlate icon="account-cancel-outline" title={t('block.emptyTitle')} text={t('block.emptyText')} />
  );
  return (
    <ScreenFrame title={t('block.title')}>
      <QueryView query={useBlocks()} empty={empty}>
        {(userIds) => (
          <LongList
            data={userIds}
            keyExtractor={String}
            renderRow={(userId) => <BlockedRow userId={userId} teammates={teammates} />}
          />
        )}
      </QueryView>
    </ScreenFrame>
  );
}
