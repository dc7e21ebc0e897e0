import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../theme/index.js';

/** One row's slice of a card, so that a long list can draw the card a row at a time. */
export function GroupedRow({ isFirst, isLast, children }) {
  return (
    <View
      className="border-line bg-card"
      style={[styles.row, isFirst && styles.first, isLast && styles.last]}
    >
      {children}
    </View>
  );
}

/** A card of rows. */
export function RowGroup({ children }) {
  const rows = Children.toArray(children);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    paddingTop: 4,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    paddingBottom: 4,
  },
});
