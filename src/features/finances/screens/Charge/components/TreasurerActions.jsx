import { paymentsOf } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RecordPaymentButton } from '@features/finances/components/RecordPaymentButton.jsx';
import { useVoidCharge } from '@features/finances/services/financeMutations.js';
import { Button } from '@shared/components';
import { askToChoose, askToConfirm, showToast } from '@shared/feedback';
import { space } from '@shared/theme';

/** For an open charge. */
export function TreasurerActions({ charge }) {
  const { t } = useTranslation('finances');
  const { attempt, isPending } = useVoidCharge();
  const isPartPaid = paymentsOf(charge).length > 0;
  const words = (key) => t(`void.${isPartPaid ? 'rest' : 'whole'}.${key}`);

  async function askAndVoid() {
    const count = isPartPaid ? 1 : (charge.bill?.size ?? 1);
    const choices = [
      { value: 'one', label: words('action'), destructive: true },
      count > 1 && { value: 'bill', label: t('void.bill', { count }), destructive: true },
    ].filter(Boolean);
    const scope = await askToChoose({ title: words('title'), text: words('text'), choices });
    if (!scope) return;
    const wholeBill = scope === 'bill';
    const question = { title: t('void.billTitle', { count }), text: t('void.billText'), destructive: true };
    if (wholeBill && !(await askToConfirm({ ...question, confirmLabel: t('void.billAction') }))) return;
    attempt({ teamId: charge.teamId, chargeId: charge.id, wholeBill }, ({ kept }) => {
      if (wholeBill) showToast(t('void.billDone', { count: kept }));
    });
  }

  return (
    <View style={styles.actions}>
      <RecordPaymentButton charges={[charge]} />
      <Button kind="danger" label={words('action')} busy={isPending} onPress={askAndVoid} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm },
});
