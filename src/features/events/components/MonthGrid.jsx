import { shiftDay } from '@rinkday/domain';
import { range } from 'es-toolkit/math';
import { getCalendars, Weekday } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Card, IconButton, Text, Touchable } from '@shared/components';
import { formatAs } from '@shared/libs/formatTime.js';
import { colors, radius, size, space } from '@shared/theme';

const A_SUNDAY = '2023-01-01';
const FIRST_WEEKDAY = getCalendars()[0].firstWeekday === Weekday.SUNDAY ? 0 : 1;
const WEEKDAYS = range(7).map((index) =>
  formatAs('ccc', shiftDay(A_SUNDAY, { days: FIRST_WEEKDAY + index })),
);
const MOST_DOTS = 3;
const BARE = { calendarBackground: colors.dark.clear, weekVerticalMargin: 0 };

function MonthHeader({ month, addMonth }) {
  const { t } = useTranslation('events');
  return (
    <>
      <View style={styles.line}>
        <IconButton icon="chevron-left" label={t('month.previous')} onPress={() => addMonth(-1)} />
        <Text variant="heading" role="heading" centered style={styles.fill}>
          {formatAs('LLLL yyyy', month.toString('yyyy-MM'))}
        </Text>
        <IconButton icon="chevron-right" label={t('month.next')} onPress={() => addMonth(1)} />
      </View>
      <View aria-hidden style={styles.line}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="small"
            tone="muted"
            centered
            maxFontSizeMultiplier={1.3}
            style={styles.fill}
          >
            {weekday}
          </Text>
        ))}
      </View>
    </>
  );
}

function DayCell({ date, state, marking: { selected = false, teamColors = [] } = {}, onPress }) {
  const { t } = useTranslation('events');
  const day = formatAs('cccc d LLLL', date.dateString, 'utc');
  const ring = state === 'today' ? 'border-outline' : 'border-clear';
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={t('month.day', { day, count: teamColors.length })}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      <View className={selected ? 'bg-selected border-selected' : `bg-clear ${ring}`} style={styles.tile}>
        <Text variant="label" tone={selected ? 'onSelected' : 'ink'} maxFontSizeMultiplier={1.3}>
          {date.day}
        </Text>
        <View style={styles.dots}>
          {teamColors.slice(0, MOST_DOTS).map((backgroundColor, index) => (
            <View key={index} className="border-outline" style={[styles.dot, { backgroundColor }]} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

/** `colorsByDay` has a team colour for each event of a day. Turning the month picks its first day. */
export function MonthGrid({ day, colorsByDay, onPick }) {
  const marks = Object.fromEntries(
    [day, ...Object.keys(colorsByDay)].map((key) => [
      key,
      { selected: key === day, teamColors: colorsByDay[key] },
    ]),
  );
  return (
    <Card flush style={styles.card}>
      <Calendar
        current={day}
        firstDay={FIRST_WEEKDAY}
        hideExtraDays
        enableSwipeMonths
        markedDates={marks}
        theme={BARE}
        customHeader={MonthHeader}
        dayComponent={DayCell}
        onDayPress={({ dateString }) => onPick(dateString)}
        onMonthChange={({ dateString }) => onPick(`${dateString.slice(0, 7)}-01`)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', paddingBottom: space.xs },
  fill: { flex: 1 },
  cell: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', minHeight: size.target + 2 },
  tile: {
    width: 40,
    height: 42,
    alignItems: 'center',
    paddingTop: 6,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  dots: { position: 'absolute', bottom: 6, flexDirection: 'row', gap: 2 },
  dot: { width: 7, height: 7, borderWidth: StyleSheet.hairlineWidth, borderRadius: radius.pill },
});
