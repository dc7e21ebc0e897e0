import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '@shared/components';
import { size } from '@shared/theme';

const Cell = memo(function Cell({ width, ...props }) {
  return <Text maxFontSizeMultiplier={1.2} numberOfLines={1} style={[styles.cell, { width }]} {...props} />;
});

const RowLabel = memo(function RowLabel({ label, onPress }) {
  const text = (
    <Text variant="caption" maxFontSizeMultiplier={1.2}>
      {label}
    </Text>
  );
  return (
    <View role="rowheader" style={styles.label}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.link}>
          {text}
        </Touchable>
      ) : (
        text
      )}
    </View>
  );
});

/** Draws one of utils/tables.js. `strongColumn` is an index, from the end if negative. `linkOf(row)` may give a row a tap. */
export const FigureTable = memo(function FigureTable({
  table: { title, columns, rows },
  label,
  strongColumn,
  cellWidth = 34,
  linkOf,
}) {
  const strong = strongColumn < 0 ? columns.length + strongColumn : strongColumn;
  return (
    <View role="table" aria-label={label}>
      <View role="row" style={styles.row}>
        <Text role={title ? 'columnheader' : 'cell'} variant="small" tone="muted" style={styles.label}>
          {title}
        </Text>
        {columns.map((column) => (
          <Cell key={column} role="columnheader" variant="small" tone="muted" width={cellWidth}>
            {column}
          </Cell>
        ))}
      </View>
      {rows.map((row) => (
        <View key={row.id} role="row" style={[styles.row, linkOf && styles.link]}>
          <RowLabel label={row.label} onPress={linkOf?.(row)} />
          {row.cells.map((figure, index) => (
            <Cell
              key={columns[index]}
              role="cell"
              variant={index === strong ? 'label' : 'caption'}
              width={cellWidth}
            >
              {figure}
            </Cell>
          ))}
        </View>
      ))}
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: { minHeight: 23, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, paddingVertical: 2 },
  link: { minHeight: size.target, justifyContent: 'center' },
  cell: { textAlign: 'right' },
});
