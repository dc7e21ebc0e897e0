import { useTranslation } from 'react-i18next';
import { Text } from '@shared/components';
import { useClockDirection } from '../store/useClockDirection.js';

/** Says which way the times in a list run. */
export function ClockNote() {
  const { t } = useTranslation('games');
  const { countsDown } = useClockDirection();
  return (
    <Text variant="small" tone="muted" centered>
      {t(countsDown ? 'clock.timesLeft' : 'clock.timesPlayed')}
    </Text>
  );
}
