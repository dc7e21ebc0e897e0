import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Section } from '@shared/components';
import { usePlayerClips } from '../services/clipQueries.js';
import { ClipStrip } from './ClipStrip.jsx';

/** The clips that a player is tagged in, if there are any that this user may see. */
export function PlayerClips({ spotId }) {
  const { t } = useTranslation('clips');
  const navigation = useNavigation();
  const { data: clips = [], loadMore } = usePlayerClips(spotId);
  if (clips.length === 0) return null;
  return (
    <Section title={t('title')}>
      <ClipStrip
        clips={clips}
        onEndReached={loadMore}
        onPlay={(clipId) => navigation.navigate('PlayerReel', { spotId, clipId })}
      />
    </Section>
  );
}
