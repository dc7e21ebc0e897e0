import { formatSeconds } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useTeam } from '@features/teams';
import { Text, Touchable, VideoPoster } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { radius, space } from '@shared/theme';
import { useClipCaption } from '../hooks/useClipCaption.js';

function ClipCard({ clip, onPlay }) {
  const { t } = useTranslation('clips');
  const { data: team } = useTeam(clip.teamId);
  const { minute, names } = useClipCaption(clip);
  return (
    <Touchable
      aria-label={joinFacts(t('playOne', { minute }), formatSeconds(clip.durationSec), names)}
      onPress={() => onPlay(clip.id)}
      style={styles.card}
    >
      <VideoPoster
        color={team?.colorPrimary}
        headline={minute}
        durationSec={clip.durationSec}
        style={styles.poster}
      />
      <Text variant="caption" numberOfLines={2}>
        {names}
      </Text>
    </Touchable>
  );
}

/** Clips side by side, running to the screen's edges. */
export function ClipStrip({ clips, onPlay, onEndReached }) {
  return (
    <FlatList
      horizontal
      data={clips}
      renderItem={({ item }) => <ClipCard clip={item} onPlay={onPlay} />}
      initialNumToRender={3}
      onEndReached={onEndReached}
      showsHorizontalScrollIndicator={false}
      style={styles.bleed}
      contentContainerStyle={styles.strip}
    />
  );
}

const styles = StyleSheet.create({
  bleed: { flexGrow: 0, marginHorizontal: -space.gutter },
  strip: { gap: space.md, paddingHorizontal: space.gutter },
  card: { width: 208, gap: 6 },
  poster: { borderRadius: radius.dialog },
});
