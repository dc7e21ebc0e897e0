import { useNavigation } from '@react-navigation/native';
import { partiesOf } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Conversation } from '@features/chat/components/Conversation.jsx';
import { useBlockOption } from '@features/chat/hooks/useBlockOption.js';
import { useMuteOption } from '@features/chat/hooks/useMuteOption.js';
import { usePersonName, useTeammates } from '@features/chat/hooks/useTeammates.js';
import { Avatar, OptionsMenu, ScreenFrame } from '@shared/components';
import { useFamily, useSession } from '@shared/session';
import { brand } from '@shared/theme';
import { DirectComposer } from './DirectComposer.jsx';
import { ThreadTitle } from './ThreadTitle.jsx';

export function DirectThread({ threadId }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { uid, user, access } = useSession();
  const { ownId, otherId } = partiesOf(uid, access, threadId);
  const child = useFamily().dependents.find(({ id }) => id === ownId);
  const teammates = useTeammates(access.memberTeamIds);
  const name = usePersonName(otherId, teammates);
  const options = [useMuteOption(threadId), useBlockOption(otherId, name)];

  const spot = teammates[otherId];
  const hasGuardians = [user, spot].some((person) => person?.guardianIds.length > 0);
  const subtitle = child
    ? t('thread.asGuardian', { name: child.displayName })
    : hasGuardians && t('thread.withGuardians');
  const openProfile = () =>
    spot
      ? navigation.navigate('Player', { teamId: spot.teamId, spotId: spot.id }, { pop: true })
      : navigation.navigate('Person', { userId: otherId }, { pop: true });

  return (
    <ScreenFrame
      syncsOffline
      actions={<OptionsMenu title={name} options={options} />}
      title={
        <ThreadTitle
          picture={<Avatar name={name} />}
          title={name}
          subtitle={subtitle}
          onPress={openProfile}
        />
      }
    >
      <Conversation
        threadId={threadId}
        teammates={teammates}
        partnerId={child || hasGuardians ? null : otherId}
        color={brand.blue}
        emptyTitle={t('list.quiet')}
      />
      <DirectComposer threadId={threadId} otherId={otherId} />
    </ScreenFrame>
  );
}
