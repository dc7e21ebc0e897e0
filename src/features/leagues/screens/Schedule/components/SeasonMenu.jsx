import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDeleteSeason, useEndSeason, useUnpublish } from '@features/leagues/services/leagueMutations.js';
import { askingOption } from '@features/leagues/utils/agreesTo.js';
import { OptionsMenu } from '@shared/components';
import { useGoBack } from '@shared/hooks';

/** `view` is what the screen shows now. */
export function SeasonMenu({ season: { id: seasonId, leagueId, name, state }, schedule, view }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const goBack = useGoBack();
  const unpublish = useUnpublish();
  const endSeason = useEndSeason();
  const deleteSeason = useDeleteSeason();
  const stageIndex = schedule.stages.length - 1;
  const stage = schedule.stages[stageIndex];
  const hasResults = schedule.fixtures.some(
    (fixture) => fixture.stageIndex === stageIndex && schedule.results[fixture.gameId],
  );

  const opens = (label, icon, screen, params) => ({
    label: t(label),
    icon,
    onPress: () => navigation.push(screen, { leagueId, seasonId, ...params }),
  });
  const asksFirst = (key, icon, act) =>
    askingOption(`seasonMenu.${key}`, icon, act, { season: name, destructive: true });

  const startNext = opens('seasonMenu.next', 'content-copy', 'NextSeason');
  const optionsByState = {
    draft: [
      asksFirst('delete', 'trash-can-outline', () => deleteSeason.attempt({ leagueId, seasonId }, goBack)),
    ],
    active: [
      view !== 'published' &&
        opens('seasonMenu.published', 'calendar-check-outline', 'Schedule', { show: 'published' }),
      view !== 'seeds' &&
        stage?.seeding &&
        !stage.isComplete &&
        opens('reseed.submit', 'sort-numeric-ascending', 'Schedule', { show: 'seeds' }),
      startNext,
      !hasResults && asksFirst('unpublish', 'undo', () => unpublish.attempt({ seasonId, stageIndex })),
      asksFirst('end', 'flag-checkered', () => endSeason.attempt({ seasonId, ended: true })),
    ],
    finished: [
      startNext,
      schedule.ended && {
        label: t('seasonMenu.resume'),
        icon: 'play-outline',
        onPress: () => endSeason.attempt({ seasonId, ended: false }),
      },
    ],
  };
  return (
    <OptionsMenu
      title={name}
      options={[opens('season.editTitle', 'tune', 'EditSeason'), ...optionsByState[state]]}
    />
  );
}
