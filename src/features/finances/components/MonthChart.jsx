import { dayOf, recentMonths, shiftDay } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, Section, Text, Touchable } from '@shared/components';
import { useNow } from '@shared/hooks';
import { formatAs } from '@shared/libs/formatTime.js';
import { radius, space } from '@shared/theme';
import { showAmount } from '../utils/showAmount.js';
import { Amount } from './Amount.jsx';

const MONTHS_SHOWN = 6;
const BAR_HEIGHT = 96;
const BAR_COLORS = { income: 'bg-good', expense: 'bg-outline' };
const SERIES = Object.keys(BAR_COLORS);

function MonthBars({ totals, highest, currency, selected, onPress }) {
  const { t } = useTranslation('finances');
  const [income, expense] = SERIES.map((type) => showAmount(totals[type], currency));
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={t('chart.month', { month: formatAs('LLL yyyy', totals.month), income, expense })}
      className={selected ? 'bg-wash' : 'bg-clear'}
      style={styles.month}
      onPress={onPress}
    >
      <View style={styles.bars}>
        {SERIES.map((type) => (
          <View
            key={type}
            className={BAR_COLORS[type]}
            style={[styles.bar, { height: (totals[type] / highest) * BAR_HEIGHT }]}
          />
        ))}
      </View>
      <Text variant="small" tone={selected ? 'ink' : 'muted'} maxFontSizeMultiplier={1.4}>
        {formatAs('LLL', totals.month)}
      </Text>
    </Touchable>
  );
}

/** Income beside expenses, half a year at a time. Tapping a month gives its figures. */
export function MonthChart({ team: { currency, timeZone }, kitty }) {
  const { t } = useTranslation('finances');
  const today = dayOf(useNow(), timeZone);
  const [monthsBack, setMonthsBack] = useState(0);
  const [firstMonth] = Object.keys(kitty.months).sort();
  if (!firstMonth) return null;

  const fromLast = monthsBack % MONTHS_SHOWN;
  const months = recentMonths(kitty, shiftDay(today, { months: fromLast - monthsBack }), MONTHS_SHOWN);
  const selected = MONTHS_SHOWN - 1 - fromLast;
  const highest = Math.max(1, ...months.flatMap(({ income, expense }) => [income, expense]));
  return (
    <Section title={t('chart.title')}>
      <Card flush style={styles.card}>
        <View style={styles.line}>
          <IconButton
            icon="chevron-left"
            label={t('chart.earlier')}
            disabled={months[selected].month <= firstMonth}
            onPress={() => setMonthsBack(monthsBack + 1)}
          />
          <Text variant="strong" centered style={styles.grow}>
            {formatAs('LLLL yyyy', months[selected].month)}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('chart.later')}
            disabled={monthsBack === 0}
            onPress={() => setMonthsBack(monthsBack - 1)}
          />
        </View>
        <View role="radiogroup" aria-label={t('chart.title')} style={styles.line}>
          {months.map((totals, index) => (
            <MonthBars
              key={totals.month}
              {...{ totals, highest, currency }}
              selected={index === selected}
              onPress={() => setMonthsBack(monthsBack + selected - index)}
            />
          ))}
        </View>
        <View style={[styles.line, styles.figures]}>
          {SERIES.map((type) => (
            <View key={type} style={styles.grow}>
              <View style={styles.line}>
                <View className={BAR_COLORS[type]} style={styles.swatch} />
                <Text variant="caption" tone="muted">
                  {t(`chart.${type}`)}
                </Text>
              </View>
              <Amount amountMinor={months[selected][type]} currency={currency} />
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { padding: 6 },
  line: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
  month: { flex: 1, alignItems: 'center', gap: 6, paddingVertical: space.sm, borderRadius: radius.control },
  bars: { height: BAR_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: { width: 13, minHeight: 2, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
  figures: { padding: space.md },
  swatch: { width: 10, height: 10, marginRight: 6, borderRadius: radius.pill },
});
