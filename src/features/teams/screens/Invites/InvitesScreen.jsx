import { useTranslation } from 'react-i18next';
import { BlankSlate, IconButton, LongList, QueryView, ScreenFrame } from '@shared/components';
import { TeamGate } from '../../components/TeamGate.jsx';
import { useInvites } from '../../services/teamQueries.js';
import { InviteRow } from './components/InviteRow.jsx';

export function InvitesScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('teams');
  const invites = useInvites(params.teamId);
  const action = { label: t('invite.new'), onPress: () => navigation.popTo('NewInvite', params) };
  const empty = (
    <BlankSlate
      icon="email-outline"
      title={t('invite.emptyTitle')}
      text={t('invite.emptyText')}
      action={action}
    />
  );

  return (
    <TeamGate teamId={params.teamId} permission="manageTeam" title={t('invite.pending')}>
      {(team, roster) => (
        <ScreenFrame
          title={t('invite.pending')}
          glow={[team.colorPrimary]}
          actions={invites.data?.length > 0 && <IconButton icon="plus" {...action} />}
        >
          <QueryView query={invites} empty={empty}>
            {(pending) => (
              <LongList
                data={pending}
                renderRow={(invite) => (
                  <InviteRow team={team} invite={invite} spot={roster.byId[invite.spotId]} />
                )}
              />
            )}
          </QueryView>
        </ScreenFrame>
      )}
    </TeamGate>
  );
}
