import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton.jsx';
import { ListRow } from './ListRow.jsx';
import { RowGroup } from './RowGroup.jsx';
import { Sheet } from './Sheet.jsx';

/** A sheet of `options`, each `{ label, icon, destructive, onPress }`. Falsy ones are left out. */
export function OptionsSheet({ title, options, onClose }) {
  const sheet = useRef(null);
  return (
    <Sheet ref={sheet} title={title} onClose={onClose}>
      <RowGroup>
        {options.filter(Boolean).map((option) => (
          <ListRow
            key={option.label}
            title={option.label}
            icon={option.icon}
            tone={option.destructive ? 'danger' : 'ink'}
            trailing={null}
            onPress={() => sheet.current.close(option.onPress)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

/** The "…" button and its OptionsSheet. */
export function OptionsMenu({ title, label, options }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (!options.some(Boolean)) return null;
  return (
    <>
      <IconButton
        icon="dots-horizontal"
        aria-haspopup="dialog"
        label={label ?? t('action.more')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <OptionsSheet title={title} options={options} onClose={() => setOpen(false)} />}
    </>
  );
}
