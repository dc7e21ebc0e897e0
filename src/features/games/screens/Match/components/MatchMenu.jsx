import { useNavigation } from '@react-navigation/native';
import { coachedTeamIds, organizesGame } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useSetLocked } from '@features/games/services/gameMutations.js';
import { flipClock, useClockDirection } from '@features/games/store/useClockDirection.js';
import { scoresheetOf } from '@features/games/utils/scoresheet.js';
import { OptionsMenu } from '@shared/components';
import { showError, showToast } from '@shared/feedback';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';

export function MatchMenu({ match, mayScore }) {
  const { t } = useTranslation('games');
  const { access } = useSession();
  const { sharing } = useServices();
  const navigation = useNavigation();
  const setLocked = useSetLocked();
  const { countsDown } = useClockDirection();
  const { game, summary } = match;
  const { id: gameId, locked } = game;
  const isFinal = summary.state === 'final';
  const opens = (screen) => () => navigation.navigate(screen, { gameId });

  return (
    <OptionsMenu
      title={t('match.title')}
      options={[
        summary.state !== 'scheduled' &&
          game.state !== 'cancelled' && {
            label: t('scoresheet.share'),
            icon: 'file-pdf-box',
            onPress: () => sharing.sharePdf(scoresheetOf(match)).catch(showError),
          },
        summary.periods.length > 0 && {
          label: t(countsDown ? 'clock.showPlayed' : 'clock.showLeft'),
          icon: 'swap-vertical',
          onPress: flipClock,
        },
        mayScore &&
          isFinal && { label: t('scoring.open.final'), icon: 'playlist-edit', onPress: opens('Scoring') },
        mayScore &&
          !isFinal && { label: t('result.only'), icon: 'scoreboard-outline', onPress: opens('GameResult') },
        mayScore &&
          coachedTeamIds(access, game).length > 0 && {
            label: t('scorekeepers.name'),
            icon: 'account-edit-outline',
            onPress: opens('Scorekeepers'),
          },
        organizesGame(access, game) &&
          game.state === 'final' && {
            label: t(locked ? 'match.unlock' : 'match.lock'),
            icon: locked ? 'lock-open-outline' : 'lock-outline',
            onPress: () =>
              setLocked.attempt({ gameId, locked: !locked }, () =>
                showToast(t(locked ? 'match.unlocked' : 'match.locked')),
              ),
          },
      ]}
    />
  );
}
