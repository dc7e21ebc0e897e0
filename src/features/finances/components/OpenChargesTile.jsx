import { useNavigation } from '@react-navigation/native';
import { awaitsPayment, chargeStanding, dayOf, unpaidByCurrency } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { FigureTile } from '@shared/components';
import { useNow } from '@shared/hooks';
import { useMyOpenCharges } from '../services/financeQueries.js';
import { showAmount } from '../utils/showAmount.js';

/** What the family has left to pay: one line for each currency. */
export function OpenChargesTile({ onlyWhenOwing = false }) {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const today = dayOf(useNow());
  const unpaid = useMyOpenCharges().data?.filter(awaitsPayment);
  const totals = unpaidByCurrency(unpaid ?? []).map((total) => showAmount(total.amountMinor, total.currency));
  if (onlyWhenOwing && totals.length === 0) return null;
  return (
    <FigureTile
      label={t('mine.open')}
      figure={unpaid ? totals.join('\n') || t('mine.none') : '–'}
      tone={unpaid?.some((charge) => chargeStanding(charge, today) === 'overdue') ? 'danger' : 'ink'}
      onPress={() => navigation.navigate('MyCharges')}
    />
  );
}
