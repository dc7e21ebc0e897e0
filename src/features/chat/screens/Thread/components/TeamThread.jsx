import { useNavigation } from '@react-navigation/native';
import { isGranted } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { ChatTab } from '@features/chat/components/ChatTab.jsx';
import { useMuteOption } from '@features/chat/hooks/useMuteOption.js';
import { useTeam } from '@features/teams';
import { Crest, OptionsMenu, QueryScreen, ScreenFrame } from '@shared/components';
import { useSession } from '@shared/session';
import { ThreadTitle } from './ThreadTitle.jsx';

export function TeamThread({ threadId, teamId }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const { access } = useSession();
  const options = [
    useMuteOption(threadId),
    isGranted(access, teamId, 'manageTeam') && {
      label: t('report.title'),
      icon: 'flag-outline',
      onPress: () => navigation.navigate('Reports', { teamId }),
    },
  ];

  return (
    <QueryScreen title={t('thread.teamChat')} query={useTeam(teamId)}>
      {(team) => (
        <ScreenFrame
          syncsOffline
          glow={[team.colorPrimary]}
          actions={<OptionsMenu title={team.name} options={options} />}
          title={
            <ThreadTitle
              picture={<Crest team={team} />}
              title={team.name}
              subtitle={t('thread.teamChat')}
              onPress={() => navigation.navigate('Team', { teamId }, { pop: true })}
            />
          }
        >
          <ChatTab team={team} />
        </ScreenFrame>
      )}
    </QueryScreen>
  );
}
