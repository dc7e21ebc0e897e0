import { foldText } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog, Icon, ListRow, RowGroup, SearchInput, Text } from '../components/index.js';
import { PickerField } from './PickerField.jsx';

const PAGE = 40;
const WORTH_SEARCHING = 8;

function OptionList({ options, value, pick }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [shown, setShown] = useState(PAGE);
  const matches = options.filter(({ label, detail = '' }) =>
    foldText(`${label} ${detail}`).includes(foldText(search)),
  );
  return (
    <>
      {options.length > WORTH_SEARCHING && (
        <SearchInput label={t('action.search')} value={search} onChangeText={setSearch} />
      )}
      <RowGroup>
        {matches.slice(0, shown).map((option) => (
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
        ))}
      </RowGroup>
      {matches.length === 0 && <Text tone="muted">{t('state.noMatches')}</Text>}
      {matches.length > shown && (
        <Button kind="quiet" label={t('action.showMore')} onPress={() => setShown(shown + PAGE)} />
      )}
    </>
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
      renderPicker={({ close, ...picker }) => (
        <Dialog title={props.label} onDismiss={close}>
          <OptionList options={options} {...picker} />
        </Dialog>
      )}
      {...props}
    />
  );
}
