import { sumBy } from 'es-toolkit/math';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Crest, Text, Touchable } from '@shared/components';
import { radius, size, space } from '@shared/theme';

const LARGEST_TEXT = 1.3;
// The screen's gutters, the rank, the crest and a short word of the name.
const WIDTH_BESIDE_FIGURES = 190;

function useCellStyle() {
  const { fontScale } = useWindowDimensions();
  return ({ width }) => [styles.cell, { width: width * Math.min(fontScale, LARGEST_TEXT) }];
}

/** `columns` are `{ short, long, width, valueOf(row), isMain }`. Each row reads out its own, so this is for eyes only. */
export function TableHeading({ columns }) {
  const cellStyle = useCellStyle();
  return (
    <View aria-hidden style={styles.heading}>
      {columns.map((column) => (
        <Text
          key={column.short}
          variant="small"
          tone="muted"
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={cellStyle(column)}
        >
          {column.short}
        </Text>
      ))}
    </View>
  );
}

export function TableRow({ columns, row, team, isOwn = false, onPress }) {
  const { width, fontScale } = useWindowDimensions();
  const cellStyle = useCellStyle();
  const Surface = onPress ? Touchable : View;
  const isNarrow =
    width / Math.min(fontScale, LARGEST_TEXT) - sumBy(columns, (column) => column.width) <
    WIDTH_BESIDE_FIGURES;
  const figures = columns.map(({ long, valueOf }) => `${long} ${valueOf(row)}`);
  return (
    <Surface
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={[row.rank, team.name, ...figures].filter(Boolean).join(', ')}
      onPress={onPress}
      className={isOwn ? 'bg-accentWash' : 'bg-clear'}
      style={styles.row}
    >
      {row.rank !== undefined && (
        <Text variant="small" centered maxFontSizeMultiplier={LARGEST_TEXT} style={styles.rank}>
          {row.rank}
        </Text>
      )}
      {!isNarrow && <Crest team={team} size={28} />}
      <Text variant="label" numberOfLines={2} maxFontSizeMultiplier={LARGEST_TEXT} style={styles.name}>
        {isNarrow ? team.abbr : team.name}
      </Text>
      {columns.map((column) => (
        <Text
          key={column.short}
          variant={column.isMain ? 'label' : 'caption'}
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={cellStyle(column)}
        >
          {column.valueOf(row)}
        </Text>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    paddingRight: space.sm,
    paddingBottom: space.xs,
  },
  row: {
    minHeight: size.target + 2,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xs,
    paddingRight: space.sm,
    borderRadius: radius.badge,
  },
  rank: { minWidth: 16, marginRight: 2 },
  name: { flex: 1, minWidth: 0, marginLeft: space.sm },
  cell: { textAlign: 'right' },
});
