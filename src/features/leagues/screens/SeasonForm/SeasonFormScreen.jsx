import { dayOf, suggestNextSeason, suggestSeason } from '@rinkday/domain';
import { difference } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useGoBack, useNewId, useNow } from '@shared/hooks';
import { LeagueGate, SeasonGate } from '../../components/LeagueGate.jsx';
import { SeasonForm } from './components/SeasonForm.jsx';

function NewSeasonForm({ league, previous, navigation }) {
  const { t } = useTranslation('leagues');
  const today = dayOf(useNow(), league.timeZone);
  const suggested = previous ? suggestNextSeason(league, previous, today) : suggestSeason(league, today);
  return (
    <SeasonForm
      title={t('season.newTitle')}
      submitLabel={t('season.submit')}
      league={league}
      season={{ ...suggested, id: useNewId(), publishedStages: 0 }}
      onDone={({ seasonId }) => navigation.replace('Schedule', { leagueId: league.id, seasonId })}
    />
  );
}

export function NewSeasonScreen({ route, navigation }) {
  const { t } = useTranslation('leagues');
  return (
    <LeagueGate leagueId={route.params.leagueId} title={t('season.newTitle')} forOrganizers>
      {(league) => <NewSeasonForm league={league} navigation={navigation} />}
    </LeagueGate>
  );
}

export function NextSeasonScreen({ route, navigation }) {
  const { t } = useTranslation('leagues');
  return (
    <SeasonGate {...route.params} title={t('season.newTitle')} forOrganizers>
      {({ league, season }) => <NewSeasonForm league={league} previous={season} navigation={navigation} />}
    </SeasonGate>
  );
}

/** A team that left before anything was published is no longer offered. */
const withoutLeavers = (season) =>
  season.state === 'draft' ? { ...season, teamIds: difference(season.teamIds, season.withdrawnIds) } : season;

export function EditSeasonScreen({ route }) {
  const { t } = useTranslation('leagues');
  const goBack = useGoBack();
  return (
    <SeasonGate {...route.params} title={t('season.editTitle')} forOrganizers>
      {({ league, season }) => (
        <SeasonForm
          title={t('season.editTitle')}
          league={league}
          season={withoutLeavers(season)}
          onDone={goBack}
        />
      )}
    </SeasonGate>
  );
}
