import { useTranslation } from 'react-i18next';
import { formatTime } from '../libs/formatTime.js';
import { PickerField } from './PickerField.jsx';
import { TimeSheet } from './pickers/TimeSheet.jsx';

/** The value is HH:mm. */
export function TimeField(props) {
  const { t } = useTranslation();
  return (
    <PickerField
      icon="clock-outline"
      placeholder={t('form.pickTime')}
      describe={(time) => formatTime(time, 'utc')}
      renderPicker={(picker) => <TimeSheet title={props.label} {...picker} />}
      {...props}
    />
  );
}
