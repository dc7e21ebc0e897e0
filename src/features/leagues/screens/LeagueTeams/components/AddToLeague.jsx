import { playsInLeague } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useManagedTeams } from '@features/leagues/hooks/useManagedTeams.js';
import { useShareLeagueInvite } from '@features/leagues/hooks/useShareLeagueInvite.js';
import { useEnterOwnTeam } from '@features/leagues/services/leagueMutations.js';
import { ListRow, RowGroup } from '@shared/components';

export function AddToLeague({ league, onAddByName }) {
  const { t } = useTranslation('leagues');
  const { data: ownTeams = [] } = useManagedTeams();
  const invite = useShareLeagueInvite(league);
  const enter = useEnterOwnTeam();
  return (
    <RowGroup>
      <ListRow
        icon="share-variant-outline"
        title={t('members.invite')}
        subtitle={t('members.inviteHint')}
        disabled={invite.isPending}
        onPress={() => invite.share('team')}
      />
      <ListRow
        icon="plus"
        title={t('members.addByName')}
        subtitle={t('members.addByNameHint')}
        onPress={onAddByName}
      />
      {ownTeams
        .filter(({ id }) => !playsInLeague(league, id))
        .map(({ id, name }) => (
          <ListRow
            key={id}
            icon="hockey-sticks"
            title={t('members.enterOwn', { team: name })}
            disabled={enter.isPending}
            onPress={() => enter.attempt({ leagueId: league.id, teamId: id })}
          />
        ))}
      <ListRow
        icon="account-plus-outline"
        title={t('members.inviteOrganizer')}
        disabled={invite.isPending}
        onPress={() => invite.share('organizer')}
      />
    </RowGroup>
  );
}
