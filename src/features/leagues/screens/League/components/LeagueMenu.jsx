import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { OptionsMenu } from '@shared/components';
import { useOrganizes } from '@features/leagues/services/leagueQueries.js';

export function LeagueMenu({ league, seasonId }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const isOrganizer = useOrganizes(league.id);
  const opens = (label, icon, screen, params) => ({
    label: t(label),
    icon,
    onPress: () => navigation.navigate(screen, { leagueId: league.id, ...params }),
  });
  return (
    <OptionsMenu
      title={league.name}
      options={[
        isOrganizer && seasonId && opens('schedule.manage', 'calendar-edit', 'Schedule', { seasonId }),
        opens('seasons.title', 'history', 'Seasons'),
        opens('members.title', 'account-group-outline', 'LeagueTeams'),
        opens('transfer:export.title', 'export-variant', 'LeagueExport'),
        isOrganizer && opens('news.write', 'newspaper-variant-outline', 'NewArticle'),
        isOrganizer && opens('form.editTitle', 'pencil-outline', 'EditLeague'),
      ]}
    />
  );
}
