import { useTranslation } from 'react-i18next';
import { Dialog, Icon, ListRow, SearchedRows } from '../components/index.js';
import { PickerField } from './PickerField.jsx';

const textOf = ({ label, detail = '' }) => `${label} ${detail}`;

function OptionDialog({ title, options, value, pick, close }) {
  const renderRow = (option) => (
    <ListRow
      key={option.value}
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      subtitle={option.detail}
      leading={option.leading}
      trailing={option.value === value ? <Icon name="check" /> : null}
      onPress={() => pick(option.value)}
    />
  );
  return (
    <Dialog title={title} onDismiss={close}>
      <SearchedRows items={options} textOf={textOf} renderRow={renderRow} />
    </Dialog>
  );
}

/** One of many `options` (`{ value, label, detail, leading }`), from a list that can be searched. */
export function SelectField({ options, ...props }) {
  const { t } = useTranslation();
  return (
    <PickerField
      icon="chevron-down"
      placeholder={t('form.choose')}
      describe={(value) => options.find((option) => option.value === value)?.label ?? value}
      renderPicker={(picker) => <OptionDialog title={props.label} options={options} {...picker} />}
      {...props}
    />
  );
}
