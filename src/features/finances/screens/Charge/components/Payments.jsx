import { paymentsOf } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useAskToReverse } from '@features/finances/hooks/useAskToReverse.js';
import { showAmount } from '@features/finances/utils/showAmount.js';
import { Button, ListRow, RowGroup, Section } from '@shared/components';
import { formatDate } from '@shared/libs/formatTime.js';

/** What has been paid on a charge. With `canChange`, each payment can be reversed. */
export function Payments({ charge, canChange }) {
  const { t } = useTranslation('finances');
  const { reverse, pendingId } = useAskToReverse();
  const payments = paymentsOf(charge);
  if (payments.length === 0) return null;

  function renderRow({ entryId, amountMinor, date, method }) {
    const amount = showAmount(amountMinor, charge.currency);
    const button = canChange && (
      <Button
        compact
        kind="danger"
        label={t('reverse.short')}
        aria-label={t('reverse.amount', { amount })}
        busy={pendingId === entryId}
        onPress={() => reverse({ teamId: charge.teamId, entryId }, 'payment')}
      />
    );
    const subtitle = `${formatDate(date)}\n${t(`method.${method}`)}`;
    return <ListRow key={entryId} title={amount} subtitle={subtitle} actions={button} />;
  }

  return (
    <Section title={t('charge.payments', { count: payments.length })}>
      <RowGroup>{payments.map(renderRow)}</RowGroup>
    </Section>
  );
}
