import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { IconButton, Spinner } from '@shared/components';
import { radius, space } from '@shared/theme';
import { useBlockedIds } from '../services/chatQueries.js';
import { hiddenReason } from '../utils/hiddenReason.js';
import { MessageRow } from './MessageRow.jsx';

// Closer to the end than this, the list follows new messages. Further back, it holds its place.
const NEAR_END = 160;
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_END };

const keyOf = (row) => row.message.id;

/** An inverted list rests on its newest row, also as the keyboard opens and as older pages arrive. */
export function MessageList({ rows, pages, lastSentId, ...rowProps }) {
  const { t } = useTranslation('chat');
  const blockedIds = useBlockedIds();
  const list = useRef(null);
  const [isScrolledBack, setScrolledBack] = useState(false);

  useEffect(() => {
    if (lastSentId) list.current.scrollToOffset({ offset: 0 });
  }, [lastSentId]);

  return (
    <View style={styles.fill}>
      <FlatList
        ref={list}
        inverted
        data={rows}
        keyExtractor={keyOf}
        renderItem={({ item }) => (
          <MessageRow {...item} hidden={hiddenReason(item.message, blockedIds)} {...rowProps} />
        )}
        initialNumToRender={12}
        windowSize={7}
        onEndReached={pages.loadMore}
        onEndReachedThreshold={0.3}
        ListFooterComponent={pages.isLoadingMore ? <Spinner /> : null}
        maintainVisibleContentPosition={KEEP_PLACE}
        onScroll={({ nativeEvent }) => setScrolledBack(nativeEvent.contentOffset.y > NEAR_END)}
        scrollEventThrottle={100}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledBack && (
        <IconButton
          icon="chevron-double-down"
          label={t('thread.toLatest')}
          className="border-line bg-raised"
          style={styles.toLatest}
          onPress={() => list.current.scrollToOffset({ offset: 0 })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: space.md },
  toLatest: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
