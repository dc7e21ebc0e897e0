import { useNavigation } from '@react-navigation/native';
import { teamsOfLeague } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@shared/components';

/** Points out teams that have joined the league and are in no season yet, while this one can still take them. */
export function NewcomerNotice({ league, season }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const newcomers = teamsOfLeague(league).filter(
    ({ id }) => !season.teamIds.includes(id) && !league.seasonIdByTeam?.[id],
  );
  if (season.state !== 'draft' || newcomers.length === 0) return null;
  return (
    <Notice
      text={t('plan.leftOut', { count: newcomers.length, team: newcomers[0].name })}
      action={{
        label: t('action.edit'),
        onPress: () => navigation.navigate('EditSeason', { leagueId: league.id, seasonId: season.id }),
      }}
    />
  );
}
