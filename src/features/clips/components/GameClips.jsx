import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, Section } from '@shared/components';
import { useAddClip } from '../hooks/useAddClip.js';
import { useGameClips } from '../services/clipQueries.js';
import { ClipStrip } from './ClipStrip.jsx';

/** The Match Page's highlights. Nothing when there are none and the user can add none. */
export function GameClips({ game }) {
  const { t } = useTranslation('clips');
  const navigation = useNavigation();
  const { data: clips = [] } = useGameClips(game.id);
  const addClip = useAddClip(game);

  if (clips.length > 0) {
    return (
      <Section title={t('title')} action={addClip && { label: t('add'), onPress: () => addClip() }}>
        <ClipStrip
          clips={clips}
          onPlay={(clipId) => navigation.navigate('GameReel', { gameId: game.id, clipId })}
        />
      </Section>
    );
  }
  if (!addClip) return null;
  return (
    <Section title={t('title')}>
      <RowGroup>
        <ListRow
          icon="video-plus-outline"
          title={t('add')}
          subtitle={t('emptyText')}
          onPress={() => addClip()}
        />
      </RowGroup>
    </Section>
  );
}
