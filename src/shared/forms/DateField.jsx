import { readingsOfDay } from '@rinkday/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../components/index.js';
import { formatDate } from '../libs/formatTime.js';
import { PickerField } from './PickerField.jsx';
import { DaySheet } from './pickers/DaySheet.jsx';
import { TextField } from './TextField.jsx';

/** A day near today, picked from a calendar. The value is YYYY-MM-DD. */
export function DateField(props) {
  const { t } = useTranslation();
  return (
    <PickerField
      icon="calendar-outline"
      placeholder={t('form.pickDate')}
      describe={formatDate}
      renderPicker={(picker) => <DaySheet title={props.label} {...picker} />}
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
      aria-haspopup="dialog"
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
        <DaySheet
          isLongAgo
          title={label}
          value={readingsOfDay(typed ?? '')[0] ?? null}
          pick={pick}
          close={() => setOpen(false)}
        />
      )}
    </>
  );
}
