import { useNavigation } from '@react-navigation/native';
import { addLiveToTeamTotals, can } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useRoster } from '@features/teams';
import { BlankSlate, QueryView } from '@shared/components';
import { combineQueries } from '@shared/data';
import { useSession } from '@shared/session';
import { useTeamLiveLines } from '../hooks/useLiveLines.js';
import { useTeamTotals } from '../services/statQueries.js';
import { TeamBoards } from './TeamBoards.jsx';

export function StatsTab({ team }) {
  const { t } = useTranslation('stats');
  const navigation = useNavigation();
  const query = combineQueries([useTeamTotals(team.id), useRoster(team.id)]);
  const liveLines = useTeamLiveLines([team.id]);
  const schedule = can(useSession().access, team.id, 'manageEvents') && {
    label: t('empty.schedule'),
    onPress: () => navigation.navigate('NewEvent', { teamId: team.id }),
  };

  function renderTab([stored, roster]) {
    const allTime = addLiveToTeamTotals(stored, liveLines);
    return Object.keys(allTime.seasons).length > 0 ? (
      <TeamBoards team={team} roster={roster} allTime={allTime} liveLines={liveLines} />
    ) : (
      <BlankSlate icon="podium" title={t('empty.teamTitle')} text={t('empty.teamText')} action={schedule} />
    );
  }

  return <QueryView query={query}>{renderTab}</QueryView>;
}
