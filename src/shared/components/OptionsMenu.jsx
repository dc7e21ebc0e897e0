import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton.jsx';
import { ListRow } from './ListRow.jsx';
import { RowGroup } from './RowGroup.jsx';
import { Sheet } from './Sheet.jsx';

/** The "…" button and its sheet. `options` are `{ label, icon, destructive, onPress }`; falsy ones are left out. */
export function OptionsMenu({ title, label, options }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const offered = options.filter(Boolean);
  if (offered.length === 0) return null;

  function choose(option) {
    setOpen(false);
    option.onPress();
  }

  return (
    <>
      <IconButton icon="dots-horizontal" label={label ?? t('action.more')} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <RowGroup>
            {offered.map((option) => (
              <ListRow
                key={option.label}
                title={option.label}
                icon={option.icon}
                tone={option.destructive ? 'danger' : 'ink'}
                trailing={null}
                onPress={() => choose(option)}
              />
            ))}
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
