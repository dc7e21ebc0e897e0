import { useIsFocused } from '@react-navigation/native';
import { formatSeconds } from '@rinkday/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useClipCaption } from '@features/clips/hooks/useClipCaption.js';
import { IconButton, ListRow, LongList, StoredVideo, Text } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { ColorScope, colors, space } from '@shared/theme';

function ClipRow({ clip, isPlaying, onPress }) {
  const { t } = useTranslation('clips');
  const { minute, names } = useClipCaption(clip);
  return (
    <ListRow
      leading={
        <Text variant="number" style={styles.minute}>
          {minute}
        </Text>
      }
      title={names}
      subtitle={joinFacts(formatSeconds(clip.durationSec), isPlaying && t('reel.playing'))}
      tone={isPlaying ? 'accent' : 'ink'}
      trailing={null}
      onPress={onPress}
    />
  );
}

/** Plays `clip`, then each one after it. */
export function Reel({ pages, clip, onChoose }) {
  const { t } = useTranslation('clips');
  const isFocused = useIsFocused();
  const { data: clips, hasMore, loadMore } = pages;
  const index = clips.indexOf(clip);
  const [previous, next] = [clips[index - 1], clips[index + 1]];

  useEffect(() => {
    if (!next && hasMore) loadMore();
  }, [next, hasMore, loadMore]);

  return (
    <>
      <ColorScope scheme="dark" style={styles.stage}>
        {isFocused && (
          <StoredVideo key={clip.id} storageKey={clip.storageKey} onEnd={() => next && onChoose(next)} />
        )}
      </ColorScope>
      <View style={styles.controls}>
        <IconButton
          icon="skip-previous-outline"
          label={t('reel.previous')}
          disabled={!previous}
          onPress={() => onChoose(previous)}
        />
        <Text variant="label" aria-live="polite">
          {t('reel.position', { number: index + 1, total: hasMore ? `${clips.length}+` : clips.length })}
        </Text>
        <IconButton
          icon="skip-next-outline"
          label={t('reel.next')}
          disabled={!next}
          onPress={() => onChoose(next)}
        />
      </View>
      <View style={styles.list}>
        <LongList
          data={clips}
          pages={pages}
          renderRow={(item) => (
            <ClipRow clip={item} isPlaying={item === clip} onPress={() => onChoose(item)} />
          )}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.dark.raised },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.section,
    paddingTop: space.sm,
  },
  list: { flex: 1 },
  minute: { minWidth: 48 },
});
