import { useNavigation } from '@react-navigation/native';
import { teamsOfLeague } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useOrganizes, useSeasons } from '@features/leagues/services/leagueQueries.js';
import { BlankSlate, QueryView } from '@shared/components';

function NextSetupStep({ league }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const step = (name, icon, screen, params) => (
    <BlankSlate
      icon={icon}
      title={t(`setup.${name}Title`)}
      text={t(`setup.${name}Text`)}
      action={{
        label: t(`setup.${name}`),
        onPress: () => navigation.navigate(screen, { leagueId: league.id, ...params }),
      }}
    />
  );

  function renderStep([draft]) {
    if (teamsOfLeague(league).length < 2) return step('teams', 'hockey-sticks', 'LeagueTeams');
    if (!draft) return step('season', 'trophy-outline', 'NewSeason');
    return step('schedule', 'calendar-edit', 'Schedule', { seasonId: draft.id });
  }

  return <QueryView query={useSeasons(league.id)}>{renderStep}</QueryView>;
}

/** A league that has published nothing yet. Its organizers are led to their next step. */
export function NoSeason({ league }) {
  const { t } = useTranslation('leagues');
  if (useOrganizes(league.id)) return <NextSetupStep league={league} />;
  return <BlankSlate icon="trophy-outline" title={t('seasons.emptyTitle')} text={t('seasons.emptyText')} />;
}
