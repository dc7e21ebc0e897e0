import { useLinkTo, useNavigation } from '@react-navigation/native';
import { isGranted } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useShareLeagueInvite } from '@features/leagues/hooks/useShareLeagueInvite.js';
import { useRemoveTeam } from '@features/leagues/services/leagueMutations.js';
import { useOrganizes } from '@features/leagues/services/leagueQueries.js';
import { Crest, ListRow, OptionsMenu } from '@shared/components';
import { askToConfirm } from '@shared/feedback';
import { useSession } from '@shared/session';

export function LeagueTeamRow({ league, team, onRename }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const { access } = useSession();
  const isOrganizer = useOrganizes(league.id);
  const { share } = useShareLeagueInvite(league);
  const removeTeam = useRemoveTeam();
  const isUnclaimed = team.status === 'unclaimed';
  const removeLabel = t(isOrganizer ? 'members.remove' : 'members.leave');

  async function remove() {
    const question = { title: t('members.removeTitle', { team: team.name }), text: t('members.removeText') };
    if (!(await askToConfirm({ ...question, confirmLabel: removeLabel, destructive: true }))) return;
    removeTeam.attempt({ leagueId: league.id, teamId: team.id }, () => !isOrganizer && linkTo('/leagues'));
  }

  const menu = (isOrganizer || isGranted(access, team.id, 'manageTeam')) && (
    <OptionsMenu
      title={team.name}
      label={t('members.optionsFor', { name: team.name })}
      options={[
        isUnclaimed && {
          label: t('members.inviteManager'),
          icon: 'share-variant-outline',
          onPress: () => share('claim', team),
        },
        isUnclaimed && { label: t('members.rename'), icon: 'pencil-outline', onPress: onRename },
        { label: removeLabel, icon: 'exit-run', destructive: true, onPress: remove },
      ]}
    />
  );
  return (
    <ListRow
      leading={<Crest team={team} />}
      title={team.name}
      subtitle={isUnclaimed && t('members.unclaimed')}
      actions={menu}
      onPress={() => navigation.navigate('Team', { teamId: team.id })}
    />
  );
}
