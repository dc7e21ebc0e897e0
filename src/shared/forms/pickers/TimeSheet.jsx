import { inZone } from '@rinkday/domain';
import { range } from 'es-toolkit/math';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton, Sheet, Text } from '@shared/components';
import { formatAs, formatTime, uses24HourClock } from '@shared/libs/formatTime.js';
import { space } from '@shared/theme';
import { OptionGrid } from './OptionGrid.jsx';

const USUAL_ICE_TIME = '20:00';

const twoDigits = (number) => String(number).padStart(2, '0');

const HOURS = range(24)
  .map(twoDigits)
  .map((value) => ({ value, label: uses24HourClock ? value : formatAs('h a', `${value}:00`, 'utc') }));
const MINUTES = range(0, 60, 5)
  .map(twoDigits)
  .map((value) => ({ value, label: `:${value}` }));

/** Picks a time, as HH:mm. */
export function TimeSheet({ title, value, pick, close }) {
  const { t } = useTranslation();
  const [time, setTime] = useState(value ?? USUAL_ICE_TIME);
  const sheet = useRef(null);
  const [hour, minute] = time.split(':');
  const nudge = (minutes) => setTime(inZone(time, 'utc').plus({ minutes }).toISOTime().slice(0, 5));

  return (
    <Sheet
      ref={sheet}
      title={title}
      footer={<Button label={t('action.done')} onPress={() => sheet.current.close(() => pick(time))} />}
      onClose={close}
    >
      <View style={styles.readout}>
        <IconButton icon="minus" label={t('picker.earlier')} onPress={() => nudge(-1)} />
        <Text variant="clock" aria-live="polite">
          {formatTime(time, 'utc')}
        </Text>
        <IconButton icon="plus" label={t('picker.later')} onPress={() => nudge(1)} />
      </View>
      <OptionGrid
        label={t('picker.hour')}
        columns={6}
        options={HOURS}
        value={hour}
        onChange={(picked) => setTime(`${picked}:${minute}`)}
      />
      <OptionGrid
        label={t('picker.minute')}
        columns={6}
        options={MINUTES}
        value={minute}
        onChange={(picked) => setTime(`${hour}:${picked}`)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.xs,
  },
});
