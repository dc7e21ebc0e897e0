import { parseAmount, sharesOfBill } from '@rinkday/domain';
import { sum } from 'es-toolkit/math';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showAmount } from '@features/finances/utils/showAmount.js';
import { Text } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';

function describeShares(bill, currency, t) {
  const count = bill.spotIds.length;
  if (count === 0 || !bill.amountMinor) return null;
  const shares = sharesOfBill(bill);
  const [most, least, total] = [shares[0], shares.at(-1), sum(shares)].map((amount) =>
    showAmount(amount, currency),
  );
  return t(most === least ? 'bill.sameShare' : 'bill.unevenShare', { count, least, most, total });
}

/** What each will owe, and what that comes to. */
export function BillPreview({ control, currency }) {
  const { t } = useTranslation('finances');
  const [typed, split, spotIds] = useWatch({ control, name: ['amountMinor', 'split', 'spotIds'] });
  const shares = describeShares({ amountMinor: parseAmount(typed, currency), split, spotIds }, currency, t);
  return (
    <Text variant="caption" centered aria-live="polite">
      {joinFacts(t('bill.chosen', { count: spotIds.length }), shares)}
    </Text>
  );
}
