import { sumBy } from 'es-toolkit/math';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Crest, Text, Touchable } from '@shared/components';
import { radius, size, space } from '@shared/theme';
import { widthForNames } from '../utils/widthForNames.js';

const LARGEST_TEXT = 1.3;
// The screen's gutters, the card's and the row's padding, the rank and the crest.
const WIDTH_AROUND_TEXT = 124;

const TableText = (props) => <Text maxFontSizeMultiplier={LARGEST_TEXT} {...props} />;

function TableRow({ columns, row, team, isOwn, isStacked, onPress }) {
  const Surface = onPress ? Touchable : View;
  return (
    <Surface
      accessible
      role={onPress ? 'button' : 'group'}
      onPress={onPress}
      className={isOwn ? 'border-line bg-accentWash' : 'border-line bg-clear'}
      style={[styles.row, isStacked && styles.ruled]}
    >
      {row.rank !== undefined && (
        <TableText variant="small" centered style={styles.rank}>
          {row.rank}
        </TableText>
      )}
      <Crest team={team} size={28} />
      <View style={[styles.words, isStacked ? styles.stacked : styles.beside]}>
        <TableText variant="label" style={!isStacked && styles.nameBeside}>
          {team.name}
        </TableText>
        <View style={styles.figures}>
          {columns.map(({ short, long, isMain, width, valueOf }) => (
            <TableText
              key={short}
              aria-label={`${long} ${valueOf(row)}`}
              variant={isMain ? 'label' : 'caption'}
              style={[styles.cell, { width }]}
            >
              {valueOf(row)}
            </TableText>
          ))}
        </View>
      </View>
    </Surface>
  );
}

/**
 * A row of figures for each of a league's teams. `columns` are `{ short, long, width, valueOf(row), isMain }`.
 * Where a name would not fit beside its figures, every name stands above them.
 */
export function TeamTable({ league, columns, rows, ownTeamIds = [], onOpen }) {
  const { width: screenWidth, fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, LARGEST_TEXT);
  const teams = rows.map(({ teamId }) => league.teams[teamId]);
  const textWidth = scale * (widthForNames(teams) + sumBy(columns, (column) => column.width));
  const scaled = columns.map((column) => ({ ...column, width: column.width * scale }));
  return (
    <>
      {/* Each figure reads out its own heading. */}
      <View aria-hidden style={styles.heading}>
        {scaled.map(({ short, width }) => (
          <TableText key={short} variant="small" tone="muted" style={[styles.cell, { width }]}>
            {short}
          </TableText>
        ))}
      </View>
      {rows.map((row, index) => (
        <TableRow
          key={row.teamId}
          columns={scaled}
          row={row}
          team={teams[index]}
          isOwn={ownTeamIds.includes(row.teamId)}
          isStacked={textWidth > screenWidth - WIDTH_AROUND_TEXT}
          onPress={onOpen && (() => onOpen(row.teamId))}
        />
      ))}
    </>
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
  ruled: { borderTopWidth: 1, borderRadius: 0 },
  rank: { minWidth: 16, marginRight: 2 },
  words: { flex: 1, minWidth: 0, marginLeft: space.sm },
  beside: { flexDirection: 'row', alignItems: 'center' },
  stacked: { paddingVertical: 6 },
  nameBeside: { flex: 1, minWidth: 0 },
  figures: { flexDirection: 'row', justifyContent: 'flex-end' },
  cell: { flexShrink: 0, textAlign: 'right' },
});
