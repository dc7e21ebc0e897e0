import { parseAmount, sharesOfBill } from '@rinkday/domain';
import { sum } from 'es-toolkit/math';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showAmount } from '@features/finances/utils/showAmount.js';
import { Text } from '@shared/components';

/** What each will owe, and what that comes to. It is always there, so that the names below stay in place. */
export function BillPreview({ control, currency }) {
  const { t } = useTranslation('finances');
  const [typed, split, spotIds] = useWatch({ control, name: ['amountMinor', 'split', 'spotIds'] });
  const amountMinor = parseAmount(typed, currency) ?? 0;
  const shares = sharesOfBill({ amountMinor, split, spotIds });
  const [most, least, total] = [shares[0] ?? 0, shares.at(-1) ?? 0, sum(shares)].map((amount) =>
    showAmount(amount, currency),
  );
  const each = t(most === least ? 'bill.sameShare' : 'bill.unevenShare', { least, most });
  return (
    <Text variant="caption" aria-live="polite">
      {`${t('bill.chosen', { count: spotIds.length, total })}\n${each}`}
    </Text>
  );
}
