import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteSeason, useEndSeason } from '@features/leagues/services/leagueMutations.js';
import { OptionsMenu } from '@shared/components';
import { askToConfirm } from '@shared/feedback';
import { useGoBack } from '@shared/hooks';

export function SeasonMenu({ season: { id: seasonId, leagueId, name, state }, ended, isPlanning }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const goBack = useGoBack();
  const endSeason = useEndSeason();
  const deleteSeason = useDeleteSeason();

  const opens = (label, icon, screen, params) => ({
    label: t(label),
    icon,
    onPress: () => navigation.push(screen, { leagueId, seasonId, ...params }),
  });
  function asksFirst(key, icon, act) {
    const label = t(`seasonMenu.${key}`);
    const question = {
      title: t(`seasonMenu.${key}Title`, { season: name }),
      text: t(`seasonMenu.${key}Text`),
    };
    const onPress = async () =>
      (await askToConfirm({ ...question, confirmLabel: label, destructive: true })) && act();
    return { label, icon, destructive: true, onPress };
  }

  return (
    <OptionsMenu
      title={name}
      options={[
        opens('season.editTitle', 'tune', 'EditSeason'),
        isPlanning &&
          state === 'active' &&
          opens('seasonMenu.published', 'calendar-check-outline', 'Schedule', { show: 'published' }),
        state !== 'draft' && opens('seasonMenu.next', 'content-copy', 'NextSeason'),
        ended && {
          label: t('seasonMenu.resume'),
          icon: 'play-outline',
          onPress: () => endSeason.attempt({ seasonId, ended: false }),
        },
        state === 'active' &&
          asksFirst('end', 'flag-checkered', () => endSeason.attempt({ seasonId, ended: true })),
        state === 'draft' &&
          asksFirst('delete', 'trash-can-outline', () =>
            deleteSeason.attempt({ leagueId, seasonId }, goBack),
          ),
      ]}
    />
  );
}
