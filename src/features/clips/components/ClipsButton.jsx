import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@shared/components';
import { useHasClips } from '../services/clipQueries.js';

/** Beside a game on a schedule: plays its clips, if it has any. */
export function ClipsButton({ gameId }) {
  const { t } = useTranslation('clips');
  const navigation = useNavigation();
  if (!useHasClips(gameId)) return null;
  return (
    <IconButton
      icon="play-circle-outline"
      label={t('playAll')}
      onPress={() => navigation.navigate('GameReel', { gameId })}
    />
  );
}
