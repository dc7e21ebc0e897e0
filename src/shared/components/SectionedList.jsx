import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/index.js';
import { LongList } from './LongList.jsx';
import { GroupedRow } from './RowGroup.jsx';
import { Text } from './Text.jsx';

const flatten = (sections) =>
  sections
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ title, rows }) => [
      { id: title, title },
      ...rows.map((row, index) => ({
        id: `${title}/${row.id}`,
        row,
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      })),
    ]);

/** A LongList of `sections`, each a `title` above a card of `rows`. Empty sections are left out. */
export function SectionedList({ sections, renderRow, ...props }) {
  const items = useMemo(() => flatten(sections), [sections]);
  const renderItem = ({ item: { title, row, isFirst, isLast }, index }) =>
    row ? (
      <GroupedRow isFirst={isFirst} isLast={isLast}>
        {renderRow(row)}
      </GroupedRow>
    ) : (
      <Text variant="heading" role="heading" style={[styles.title, index > 0 && styles.later]}>
        {title}
      </Text>
    );
  return (
    <LongList
      data={items}
      renderItem={renderItem}
      getItemType={({ row }) => (row ? 'row' : 'title')}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingBottom: 10 },
  later: { paddingTop: space.gutter },
});
