import { inZone } from '@rinkday/domain';
import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSteadyCallback, useViewChoice } from '../hooks/index.js';
import { formatAs } from '../libs/formatTime.js';
import { WEEK, weeksAround } from '../libs/weeks.js';
import { radius, size, space } from '../theme/index.js';
import { Card } from './Card.jsx';
import { IconButton } from './IconButton.jsx';
import { Text } from './Text.jsx';
import { Touchable } from './Touchable.jsx';

const MOST_DOTS = 3;
const SWIPE = 30;

// Compared by value, so that picking a day draws two cells again and not the month.
const DayCell = memo(function DayCell({ day, isToday, selected, teamColors = [], onPick }) {
  const { t } = useTranslation();
  const spelled = formatAs('cccc d LLLL', day, 'utc');
  const name = isToday ? t('month.today', { day: spelled }) : spelled;
  const ring = isToday ? 'border-outline' : 'border-clear';
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={t('month.day', { day: name, count: teamColors.length })}
      onPress={() => onPick(day)}
      style={styles.cell}
    >
      <View className={selected ? 'bg-selected border-selected' : `bg-clear ${ring}`} style={styles.tile}>
        <Text variant="label" tone={selected ? 'onSelected' : 'ink'} maxFontSizeMultiplier={1.3}>
          {Number(day.slice(8))}
        </Text>
        <View style={styles.dots}>
          {teamColors.slice(0, MOST_DOTS).map((backgroundColor, index) => (
            <View key={index} className="border-outline" style={[styles.dot, { backgroundColor }]} />
          ))}
        </View>
      </View>
    </Touchable>
  );
}, isEqual);

/**
 * The month of `day`. `colorsByDay` has a team colour for each event of a day.
 * Turning the month gives `onTurn` today, or else the month's first day.
 */
export function MonthGrid({ day, picked = day, today, colorsByDay = {}, onPick, onTurn = onPick }) {
  const { t } = useTranslation();
  const [turnedTo, turnTo] = useViewChoice(day, onTurn);
  // The title turns first, and until the days follow they are another month's.
  const isTurning = turnedTo !== day;
  const pick = useSteadyCallback((tapped) => !isTurning && onPick(tapped));
  const month = inZone(turnedTo, 'utc').startOf('month');
  const title = formatAs('LLLL yyyy', turnedTo, 'utc');
  const holdsToday = (start) => start.hasSame(inZone(today, 'utc'), 'month');

  function turn(months) {
    const start = month.plus({ months });
    turnTo(holdsToday(start) ? today : start.toISODate());
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE, SWIPE])
    .failOffsetY([-SWIPE, SWIPE])
    .onEnd(({ translationX }, isComplete) => isComplete && turn(translationX < 0 ? 1 : -1));

  const renderDay = (shown, index) =>
    shown ? (
      <DayCell
        key={shown}
        day={shown}
        isToday={shown === today}
        selected={shown === picked}
        teamColors={colorsByDay[shown]}
        onPick={pick}
      />
    ) : (
      <View key={index} style={styles.cell} />
    );

  return (
    <Card flush style={styles.card}>
      <View style={styles.line}>
        <Text
          variant="heading"
          role="heading"
          aria-live="polite"
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          {title}
        </Text>
        {!holdsToday(month) && (
          <Touchable onPress={() => turnTo(today)} style={styles.toToday}>
            <Text variant="label" tone="accent" maxFontSizeMultiplier={1.3}>
              {t('time.today')}
            </Text>
          </Touchable>
        )}
        <IconButton icon="chevron-left" label={t('month.previous')} onPress={() => turn(-1)} />
        <IconButton icon="chevron-right" label={t('month.next')} onPress={() => turn(1)} />
      </View>
      <View aria-hidden style={styles.line}>
        {WEEK.map(({ label }) => (
          <Text
            key={label}
            variant="small"
            tone="muted"
            centered
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {label}
          </Text>
        ))}
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View role="radiogroup" aria-label={title} collapsable={false} style={isTurning && styles.stale}>
          {weeksAround(day).map((week, index) => (
            <View key={index} style={styles.line}>
              {week.map(renderDay)}
            </View>
          ))}
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingLeft: space.md },
  toToday: { minHeight: size.target, justifyContent: 'center', paddingHorizontal: space.sm },
  stale: { opacity: 0.4 },
  weekday: { flex: 1, paddingVertical: space.xs },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: size.target + 2 },
  tile: {
    width: 40,
    maxWidth: '100%',
    height: 42,
    alignItems: 'center',
    paddingTop: 6,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  dots: { position: 'absolute', bottom: 5, flexDirection: 'row', gap: 2 },
  dot: { width: 7, height: 7, borderWidth: StyleSheet.hairlineWidth, borderRadius: radius.pill },
});
