import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RecordPaymentButton } from '@features/finances/components/RecordPaymentButton.jsx';
import { useAskToReverse } from '@features/finances/hooks/useAskToReverse.js';
import { useVoidCharge } from '@features/finances/services/financeMutations.js';
import { Button } from '@shared/components';
import { askToConfirm } from '@shared/feedback';
import { space } from '@shared/theme';

export function TreasurerActions({ charge }) {
  const { t } = useTranslation('finances');
  const { teamId, entryId, status } = charge;
  const reversal = useAskToReverse();
  const voidCharge = useVoidCharge();

  async function askAndVoid() {
    const question = { title: t('void.title'), text: t('void.text'), confirmLabel: t('void.action') };
    if (await askToConfirm({ ...question, destructive: true }))
      voidCharge.attempt({ teamId, chargeId: charge.id });
  }

  if (status === 'void') return null;
  if (status === 'paid') {
    return (
      <Button
        kind="danger"
        label={t('reverse.payment.action')}
        busy={reversal.isPending}
        onPress={() => reversal.reverse({ teamId, entryId }, 'payment')}
      />
    );
  }
  return (
    <View style={styles.actions}>
      <RecordPaymentButton charges={[charge]} />
      <Button kind="danger" label={t('void.action')} busy={voidCharge.isPending} onPress={askAndVoid} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm },
});
