import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { space } from '../theme/index.js';
import { Spinner } from './QueryView.jsx';
import { GroupedRow } from './RowGroup.jsx';

/**
 * A list that draws only what is in view. `renderRow` puts the rows on one card; `renderItem` leaves
 * that to the caller. With `pages` (from useLivePages) it loads more at the end.
 */
export function LongList({ data, renderRow, pages, header, ...props }) {
  return (
    <FlashList
      data={data}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === data.length - 1}>
          {renderRow(item)}
        </GroupedRow>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={pages?.isLoadingMore ? <Spinner /> : null}
      onEndReached={pages?.loadMore}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.section },
  header: { paddingBottom: space.lg },
});
