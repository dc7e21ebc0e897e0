import { useNavigation } from '@react-navigation/native';
import { teamsOfLeague } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useOrganizes } from '../services/leagueQueries.js';

export function LeagueRow({ league }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const isOrganizer = useOrganizes(league.id);
  const teams = t('teamCount', { count: teamsOfLeague(league).length });
  return (
    <ListRow
      icon="trophy-outline"
      title={league.name}
      subtitle={joinFacts(teams, isOrganizer && t('organizer'))}
      onPress={() => navigation.navigate('League', { leagueId: league.id })}
    />
  );
}
