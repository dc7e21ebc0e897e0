import { useNavigation } from '@react-navigation/native';
import { chargesToPay, sumUnpaid } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@shared/components';
import { useSession } from '@shared/session';
import { paramsFor } from '../utils/refsTo.js';
import { showAmount } from '../utils/showAmount.js';

/** Leads to paying what is unpaid among one spot's `charges`. */
export function PayButton({ charges }) {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const { access } = useSession();
  const unpaid = chargesToPay(charges);
  const [{ teamId, currency }] = charges;
  if (unpaid.length === 0 || access.teams[teamId]?.archived) return null;
  // Only those on a team can read its payment details.
  if (!access.teams[teamId]) return <Notice text={t('pay.formerTeam')} />;

  return (
    <Button
      icon="qrcode"
      label={t('pay.action', { amount: showAmount(sumUnpaid(unpaid), currency) })}
      onPress={() => navigation.navigate('Pay', paramsFor(unpaid))}
    />
  );
}
