import { useTranslation } from 'react-i18next';
import { BlankSlate, QueryScreen, ScreenFrame } from '@shared/components';
import { describeError } from '@shared/libs/errors.js';
import { useInvitePreview } from '../../services/teamQueries.js';
import { JoinForm } from './components/JoinForm.jsx';

export function JoinTeamScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('teams');
  const preview = useInvitePreview(params.code);

  if (preview.error?.field === 'code') {
    const action = { label: t('join.otherCode'), onPress: () => navigation.replace('EnterCode') };
    return (
      <ScreenFrame title={t('join.title')}>
        <BlankSlate
          icon="ticket-outline"
          title={t('join.failedTitle')}
          text={describeError(preview.error)}
          action={action}
        />
      </ScreenFrame>
    );
  }
  if (preview.data?.hasJoined) {
    const { id: teamId, name } = preview.data.team;
    const action = { label: t('join.openTeam'), onPress: () => navigation.replace('Team', { teamId }) };
    return (
      <ScreenFrame title={t('join.title')}>
        <BlankSlate icon="check" title={t('join.joinedTitle', { team: name })} action={action} />
      </ScreenFrame>
    );
  }
  return (
    <QueryScreen title={t('join.title')} query={preview}>
      {(invite) => <JoinForm code={params.code} invite={invite} />}
    </QueryScreen>
  );
}
