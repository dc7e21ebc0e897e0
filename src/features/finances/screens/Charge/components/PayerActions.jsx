import { useTranslation } from 'react-i18next';
import { PayButton } from '@features/finances/components/PayButton.jsx';
import { useWithdrawReport } from '@features/finances/services/financeMutations.js';
import { refsTo } from '@features/finances/utils/refsTo.js';
import { Notice } from '@shared/components';

export function PayerActions({ charge }) {
  const { t } = useTranslation('finances');
  const { attempt, isPending } = useWithdrawReport();
  if (!charge.reportedMethod) return <PayButton charges={[charge]} />;

  const undo = { label: t('report.withdraw'), busy: isPending, onPress: () => attempt(refsTo([charge])) };
  return <Notice icon="clock-outline" text={t('report.waiting')} action={undo} />;
}
