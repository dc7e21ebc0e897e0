import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '@shared/components';
import { useOrganizes } from '../services/leagueQueries.js';

/** Says so when a stage's draw no longer matches the standings that it came from. */
export function SeedingNotice({ season: { id: seasonId, leagueId }, stage: { seeding } }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const isPending = seeding === 'pending';
  const decide = {
    label: t('prompt.ruling'),
    onPress: () => navigation.navigate('Schedule', { leagueId, seasonId }),
  };
  const action = useOrganizes(leagueId) && isPending && decide;
  if (!seeding) return null;
  return <Notice tone={isPending ? 'warning' : 'accent'} text={t(`reseed.${seeding}`)} action={action} />;
}
