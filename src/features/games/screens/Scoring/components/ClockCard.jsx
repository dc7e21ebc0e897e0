import { periodLength, secondsInto } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TimeDialog } from '@features/games/components/entry/TimeDialog.jsx';
import { PenaltyClocks } from '@features/games/components/PenaltyClocks.jsx';
import { useClockFace } from '@features/games/hooks/useClockFace.js';
import { clockEntry, momentNow, useGameClock } from '@features/games/hooks/useGameClock.js';
import { periodName } from '@features/games/utils/wording.js';
import { Card, Icon, Text, Touchable, withSteadyPress } from '@shared/components';
import { radius, space } from '@shared/theme';

const Face = withSteadyPress(function Face({ period, time, onPress }) {
  const { t } = useTranslation('games');
  return (
    <Touchable aria-label={t('clock.setFrom', { period, time })} onPress={onPress} style={styles.time}>
      <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.3}>
        {period}
      </Text>
      <Text variant="clock" role="timer" maxFontSizeMultiplier={1.1}>
        {time}
      </Text>
    </Touchable>
  );
});

const Toggle = withSteadyPress(function Toggle({ isRunning, ...props }) {
  const { t } = useTranslation('games');
  return (
    <Touchable
      aria-label={t(isRunning ? 'clock.stop' : 'clock.start')}
      className="bg-selected"
      style={styles.toggle}
      {...props}
    >
      <Icon name={isRunning ? 'pause' : 'play'} size={34} tone="onSelected" />
    </Touchable>
  );
});

export function ClockCard({ match, record }) {
  const { t } = useTranslation('games');
  const { summary } = match;
  const { rules, period } = summary;
  const [isSetting, setSetting] = useState(false);
  const moment = { period, clock: useGameClock(summary, ({ clock }) => clock) };
  const time = useClockFace(rules).face(moment);
  const hasRunOut = secondsInto(rules, moment) === periodLength(rules, period);
  const isRunning = Boolean(summary.runningSince) && !hasRunOut;

  return (
    <Card flush style={styles.card}>
      <Face period={periodName(rules, period)} time={time} onPress={() => setSetting(true)} />
      <PenaltyClocks match={match} moment={moment} style={styles.penalties} />
      <Toggle
        isRunning={isRunning}
        disabled={hasRunOut}
        onPress={() => record([clockEntry(momentNow(summary), !isRunning)])}
      />
      {isSetting && (
        <TimeDialog
          title={t('clock.setTitle')}
          rules={rules}
          moment={moment}
          onPick={(picked) => record([clockEntry(picked, isRunning)])}
          onDismiss={() => setSetting(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  time: { minWidth: 100 },
  penalties: { flex: 1, alignItems: 'flex-end' },
  toggle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
