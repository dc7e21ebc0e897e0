import { formatStat } from '@rinkday/domain';
import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon, Text, Touchable } from '@shared/components';
import { useViewChoice } from '@shared/hooks';
import { size, space } from '@shared/theme';
import { useSpokenFigures } from '../hooks/useSpokenFigures.js';

// The columns keep their width, so their text can grow only this far.
const TEXT_GROWTH = 1.15;
const ROOMY_LENGTH = '.900'.length;
const NAME_GROWTH = 1.4;
// What the gutters, the rank and four columns take of a screen, and about what one letter of a name does.
const WIDTH_BESIDE_NAME = 256;
const LETTER_WIDTH = 8;

function ColumnHeading({ column, sort, onSort }) {
  const { t } = useTranslation('stats');
  const isSorted = sort?.column === column;
  const short = (
    <Text variant="overline" tone={isSorted ? 'ink' : 'muted'} maxFontSizeMultiplier={TEXT_GROWTH}>
      {t(`column.${column}.short`)}
    </Text>
  );
  if (!onSort) {
    return (
      <View aria-hidden style={styles.heading}>
        {short}
      </View>
    );
  }
  const names = { long: t(`column.${column}.long`), short: t(`column.${column}.short`) };
  const name = isSorted || names.short.length > 1 ? t('table.abbreviated', names) : names.long;
  const order = sort.reversed ? 'reversedBy' : 'sortedBy';
  return (
    <Touchable
      aria-label={t(`table.${isSorted ? order : 'sortBy'}`, { column: name })}
      onPress={() => onSort({ column, reversed: isSorted && !sort.reversed })}
      style={styles.heading}
    >
      {short}
      {isSorted && (
        <View style={styles.arrow}>
          <Icon name={sort.reversed ? 'menu-up' : 'menu-down'} size={16} />
        </View>
      )}
    </Touchable>
  );
}

/** A table's first row. `page` is from useColumnPage. With `onSort`, each heading sorts by its column. */
export function StatHeadings({ page, sort, onSort }) {
  const { t } = useTranslation('stats');
  const [shownSort, sortBy] = useViewChoice(sort, onSort);
  const [isMain, showMain] = useViewChoice(page.isMain, page.showMain);
  return (
    <View className="border-line" style={[styles.row, styles.headings]}>
      <Touchable onPress={() => showMain(!isMain)} style={styles.turn}>
        <Icon name="swap-horizontal" size={18} tone="accent" />
        <Text variant="label" tone="accent" maxFontSizeMultiplier={TEXT_GROWTH}>
          {t(isMain ? 'table.more' : 'table.main')}
        </Text>
      </Touchable>
      {page.columns.map((column) => (
        <ColumnHeading key={column} column={column} sort={shownSort} onSort={onSort && sortBy} />
      ))}
    </View>
  );
}

const Figure = ({ text, label, isStressed }) => (
  <Text
    aria-label={label}
    variant="number"
    tone={isStressed ? 'ink' : 'muted'}
    centered
    numberOfLines={1}
    adjustsFontSizeToFit
    maxFontSizeMultiplier={TEXT_GROWTH}
    style={[styles.figure, text.length > ROOMY_LENGTH && styles.longFigure]}
  >
    {text}
  </Text>
);

function useFitsBesideFigures(name) {
  const { width, fontScale } = useWindowDimensions();
  const letters = Math.max(name.length / 2, ...name.split(/[ -]/).map((word) => word.length));
  return letters * LETTER_WIDTH * Math.min(fontScale, NAME_GROWTH) <= width - WIDTH_BESIDE_NAME;
}

/**
 * `title` and `detail` say whose `line` it is. A title too long for its corner gets a line of its own.
 * The `stressed` column stands out. A row that is a button is named by what it shows, for voice control.
 */
export function StatRow({ rank, title, detail, columns, line, stressed, className = 'bg-clear', onPress }) {
  const { t } = useTranslation('stats');
  const spoken = useSpokenFigures();
  const fits = useFitsBesideFigures(title);
  const Row = onPress ? Touchable : View;
  const name = (
    <Text variant="label" maxFontSizeMultiplier={NAME_GROWTH}>
      {title}
    </Text>
  );
  return (
    <Row
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={onPress ? undefined : compact([title, detail, spoken(columns, line)]).join(', ')}
      onPress={onPress}
      className={className}
      style={[styles.row, styles.line]}
    >
      {rank !== undefined && (
        <Text
          variant="small"
          tone="muted"
          maxFontSizeMultiplier={TEXT_GROWTH}
          aria-label={rank ? t('table.rank', { rank }) : t('table.noRank')}
          style={styles.rank}
        >
          {rank ?? '–'}
        </Text>
      )}
      <View style={styles.fill}>
        {!fits && name}
        <View style={styles.figures}>
          <View style={styles.fill}>
            {fits && name}
            {Boolean(detail) && (
              <Text variant="small" tone="muted" maxFontSizeMultiplier={TEXT_GROWTH}>
                {detail}
              </Text>
            )}
          </View>
          {columns.map((column, place) => (
            <Figure
              key={place}
              text={formatStat(column, line)}
              label={onPress && spoken([column], line)}
              isStressed={column === stressed}
            />
          ))}
        </View>
      </View>
    </Row>
  );
}

/** Spells out the headings in view. */
export function StatLegend({ columns, note }) {
  const { t } = useTranslation('stats');
  const meanings = columns.map((column) =>
    t('table.meaning', { short: t(`column.${column}.short`), long: t(`column.${column}.long`) }),
  );
  return (
    <View style={styles.legend}>
      {[meanings.join(' · '), note].filter(Boolean).map((text) => (
        <Text key={text} variant="small" tone="muted">
          {text}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, paddingRight: space.xs },
  headings: { borderBottomWidth: 1 },
  turn: { flex: 1, minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  heading: { width: size.target, minHeight: size.target, alignItems: 'center', justifyContent: 'center' },
  arrow: { position: 'absolute', bottom: 0 },
  line: { minHeight: size.button, gap: space.xs, paddingVertical: space.xs },
  rank: { minWidth: 18 },
  fill: { flex: 1 },
  figures: { flexDirection: 'row', alignItems: 'center' },
  figure: { width: size.target },
  longFigure: { fontSize: 17 },
  legend: { gap: space.xs, paddingHorizontal: space.md, paddingTop: space.md },
});
