import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { ListRow, QueryView, RowGroup, Section } from '@shared/components';
import { useMyLeagues } from '../services/leagueQueries.js';
import { LeagueRow } from './LeagueRow.jsx';

/** For the Home of an organizer who is on no team. */
export function OwnLeagues() {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();

  function renderLeague(league) {
    const { id: leagueId, currentSeasonId: seasonId } = league;
    return (
      <RowGroup key={leagueId}>
        <LeagueRow league={league} />
        {seasonId && (
          <ListRow
            icon="calendar-edit"
            title={t('schedule.manage')}
            onPress={() => navigation.navigate('Schedule', { leagueId, seasonId })}
          />
        )}
        <ListRow
          icon="newspaper-variant-outline"
          title={t('news.write')}
          onPress={() => navigation.navigate('NewArticle', { leagueId })}
        />
      </RowGroup>
    );
  }

  return (
    <Section title={t('own')}>
      <QueryView query={useMyLeagues()}>{(leagues) => sortBy(leagues, ['name']).map(renderLeague)}</QueryView>
    </Section>
  );
}
