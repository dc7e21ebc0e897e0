import { plainAmount } from '@rinkday/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePriceList } from '@features/finances/services/financeQueries.js';
import { Chip, ChipRow } from '@shared/components';
import { FieldShell } from '@shared/forms';

const NO_ITEM = { priceItemId: null, title: '', amountMinor: '' };

/** Fills the form in from an item on the price list. A second tap empties it again. */
export function PriceChips({ form, team }) {
  const { t } = useTranslation('finances');
  const chosenId = useWatch({ control: form.control, name: 'priceItemId' });
  const items = usePriceList(team.id).data?.custom;
  if (!items?.length) return null;

  function toggle({ id, name, amountMinor }) {
    const isChosen = id !== chosenId;
    const filled = { priceItemId: id, title: name, amountMinor: plainAmount(amountMinor, team.currency) };
    for (const [field, value] of Object.entries(isChosen ? filled : NO_ITEM))
      form.setValue(field, value, { shouldDirty: true, shouldValidate: isChosen });
  }

  return (
    <FieldShell label={t('bill.fromList')}>
      <ChipRow scrolls role="radiogroup" aria-label={t('bill.fromList')}>
        {items.map((item) => (
          <Chip
            key={item.id}
            label={item.name}
            selected={item.id === chosenId}
            onPress={() => toggle(item)}
          />
        ))}
      </ChipRow>
    </FieldShell>
  );
}
