import { readingsOfDay } from '@rinkday/domain';
import { getCalendars, Weekday } from 'expo-localization';
import { DateTime } from 'luxon';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DatePickerModal, en, registerTranslation } from 'react-native-paper-dates';
import { IconButton } from '../components/index.js';
import { formatDate } from '../libs/formatTime.js';
import { PickerField } from './PickerField.jsx';
import { TextField } from './TextField.jsx';

registerTranslation('en', en);

function DayPicker({ label, value, pick, close }) {
  return (
    <DatePickerModal
      visible
      mode="single"
      locale="en"
      label={label}
      date={value ? DateTime.fromISO(value).toJSDate() : undefined}
      startYear={1920}
      inputEnabled={false}
      startWeekOnMonday={getCalendars()[0].firstWeekday !== Weekday.SUNDAY}
      onDismiss={close}
      onConfirm={({ date }) => (date ? pick(DateTime.fromJSDate(date).toISODate()) : close())}
    />
  );
}

/** A day near today, picked from a calendar. The value is YYYY-MM-DD. */
export function DateField(props) {
  const { t } = useTranslation();
  return (
    <PickerField
      icon="calendar-outline"
      placeholder={t('form.pickDate')}
      describe={formatDate}
      renderPicker={(picker) => <DayPicker label={props.label} {...picker} />}
      {...props}
    />
  );
}

/** A day that is quicker to type than to scroll to, such as a birth date. Its schema is `typedDayField`. */
export function TypedDateField({ form, name, label, ...props }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const typed = useWatch({ control: form.control, name });

  function pick(day) {
    setOpen(false);
    form.setValue(name, formatDate(day), { shouldDirty: true, shouldValidate: true });
  }

  const button = (
    <IconButton
      icon="calendar-outline"
      tone="muted"
      label={t('form.openCalendar', { label })}
      onPress={() => setOpen(true)}
    />
  );
  return (
    <>
      <TextField
        form={form}
        name={name}
        label={label}
        placeholder={t('form.dateExample')}
        autoCorrect={false}
        trailing={button}
        {...props}
      />
      {isOpen && (
        <DayPicker
          label={label}
          value={readingsOfDay(typed ?? '')[0]}
          pick={pick}
          close={() => setOpen(false)}
        />
      )}
    </>
  );
}
