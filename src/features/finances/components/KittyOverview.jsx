import { useNavigation } from '@react-navigation/native';
import { hasWayToPay } from '@rinkday/domain';
import { sum } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { useRoster } from '@features/teams';
import { Button, ButtonRow, ListRow, Notice, QueryView, RowGroup, ScrollBody } from '@shared/components';
import { combineQueries } from '@shared/data';
import { useCanKeepKitty } from '../hooks/useCanKeepKitty.js';
import { useKitty, usePaymentDetails } from '../services/financeQueries.js';
import { showAmount } from '../utils/showAmount.js';
import { AmountHero } from './AmountHero.jsx';
import { Debtors } from './Debtors.jsx';
import { MonthChart } from './MonthChart.jsx';
import { ReportedPayments } from './ReportedPayments.jsx';
import { SuggestedCharges } from './SuggestedCharges.jsx';

function TreasurerTasks({ team, roster, open }) {
  const { t } = useTranslation('finances');
  const { data: details } = usePaymentDetails(team.id);
  return (
    <>
      <ButtonRow>
        <Button compact icon="plus" label={t('charge.new')} onPress={open('NewCharge')} />
        <Button
          compact
          kind="secondary"
          icon="swap-vertical"
          label={t('ledger.add')}
          onPress={open('NewLedgerEntry')}
        />
      </ButtonRow>
      {details !== undefined && !hasWayToPay(details) && (
        <Notice
          icon="bank-outline"
          text={t('details.wanted')}
          action={{ label: t('details.add'), onPress: open('PaymentDetails') }}
        />
      )}
      <ReportedPayments team={team} roster={roster} />
      <SuggestedCharges team={team} roster={roster} />
    </>
  );
}

/** The Finances tab for treasurers and admins. */
export function KittyOverview({ team }) {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const canChange = useCanKeepKitty(team.id);
  const open = (route) => () => navigation.navigate(route, { teamId: team.id });

  function renderTab([kitty, roster]) {
    const owed = sum(Object.values(kitty.owed));
    return (
      <ScrollBody>
        <AmountHero
          team={team}
          label={t('kitty.balance')}
          amountMinor={kitty.balanceMinor}
          caption={
            owed > 0 ? t('kitty.owed', { amount: showAmount(owed, team.currency) }) : t('kitty.settled')
          }
        />
        {canChange && <TreasurerTasks team={team} roster={roster} open={open} />}
        <RowGroup>
          <ListRow icon="book-open-outline" title={t('ledger.title')} onPress={open('Ledger')} />
          <ListRow icon="receipt-text-outline" title={t('charges.title')} onPress={open('TeamCharges')} />
          <ListRow icon="tag-outline" title={t('prices.title')} onPress={open('PriceList')} />
          {canChange && (
            <ListRow icon="bank-outline" title={t('details.title')} onPress={open('PaymentDetails')} />
          )}
        </RowGroup>
        <MonthChart team={team} kitty={kitty} />
        <Debtors team={team} roster={roster} owed={kitty.owed} />
      </ScrollBody>
    );
  }

  return <QueryView query={combineQueries([useKitty(team.id), useRoster(team.id)])}>{renderTab}</QueryView>;
}
