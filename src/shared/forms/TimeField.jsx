import { useTranslation } from 'react-i18next';
import { TimePickerModal } from 'react-native-paper-dates';
import { formatTime, uses24HourClock } from '../libs/formatTime.js';
import { PickerField } from './PickerField.jsx';

const USUAL_ICE_TIME = '20:00';

const twoDigits = (number) => String(number).padStart(2, '0');

/** The value is HH:mm. */
export function TimeField(props) {
  const { t } = useTranslation();

  function renderPicker({ value, pick, close }) {
    const [hours, minutes] = (value ?? USUAL_ICE_TIME).split(':').map(Number);
    return (
      <TimePickerModal
        visible
        locale="en"
        label={props.label}
        hours={hours}
        minutes={minutes}
        use24HourClock={uses24HourClock}
        cancelLabel={t('action.cancel')}
        confirmLabel={t('action.done')}
        onDismiss={close}
        onConfirm={(time) => pick(`${twoDigits(time.hours % 24)}:${twoDigits(time.minutes)}`)}
      />
    );
  }

  return (
    <PickerField
      icon="clock-outline"
      placeholder={t('form.pickTime')}
      describe={(time) => formatTime(time, 'utc')}
      renderPicker={renderPicker}
      {...props}
    />
  );
}
