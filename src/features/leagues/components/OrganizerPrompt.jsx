import { useNavigation } from '@react-navigation/native';
import { stageToPlan } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@shared/components';
import { useOrganizes } from '../services/leagueQueries.js';

/** What the season is waiting for the user to do as its organizer, if anything. */
export function useOrganizerTask(league, season, standings) {
  if (!useOrganizes(league.id) || !season || !standings) return null;
  const disputed = standings.stages.at(-1)?.bracket?.find(({ ruling }) => ruling === 'pending');
  const params = { leagueId: league.id, seasonId: season.id };
  if (disputed)
    return {
      name: 'ruling',
      tone: 'warning',
      screen: 'Series',
      params: { ...params, seriesId: disputed.id },
    };
  if (stageToPlan(season, standings)) return { name: 'plan', screen: 'Schedule', params };
  const isLast = season.state === 'finished' && season.id === league.currentSeasonId;
  return isLast ? { name: 'next', screen: 'Seasons', params: { leagueId: league.id } } : null;
}

export function OrganizerPrompt({ task: { name, tone, screen, params } }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const action = { label: t(`prompt.${name}`), onPress: () => navigation.navigate(screen, params) };
  return <Notice tone={tone} text={t(`prompt.${name}Text`)} action={action} />;
}
