import { chargesToPay, hasWayToPay, paymentRequest } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeam } from '@features/teams';
import { BlankSlate, Button, QueryScreen, ScreenFrame, ScrollBody, Segments } from '@shared/components';
import { combineQueries } from '@shared/data';
import { showToast } from '@shared/feedback';
import { useGoBack } from '@shared/hooks';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { AmountHero } from '../../components/AmountHero.jsx';
import { useChildOnSpot } from '../../hooks/useChildOnSpot.js';
import { useReportPayment } from '../../services/financeMutations.js';
import { useMyOpenCharges, usePaymentDetails } from '../../services/financeQueries.js';
import { refsTo } from '../../utils/refsTo.js';
import { PayByCard } from './components/PayByCard.jsx';
import { PayByTransfer } from './components/PayByTransfer.jsx';
import { PayInCash } from './components/PayInCash.jsx';

const PANELS = { qr: PayByTransfer, card: PayByCard, cash: PayInCash };

function Payment({ team, details, charges }) {
  const { t } = useTranslation('finances');
  const goBack = useGoBack();
  const childOn = useChildOnSpot();
  const { attempt, isPending } = useReportPayment();
  const [chosen, setChosen] = useState(null);
  const request = paymentRequest(team, details, charges);
  const options = [
    hasWayToPay(details) && { value: 'qr', label: t(request.payload ? 'pay.byCode' : 'pay.byTransfer') },
    request.link && { value: 'card', label: t('method.card') },
    { value: 'cash', label: t('method.cash') },
  ].filter(Boolean);
  const { value: method } = options.find(({ value }) => value === chosen) ?? options[0];
  const Panel = PANELS[method];

  const report = () =>
    attempt({ ...refsTo(charges), method }, () => {
      goBack();
      showToast(t('report.sent'));
    });

  return (
    <ScreenFrame
      title={t('pay.title')}
      glow={[team.colorPrimary]}
      footer={<Button label={t('report.action')} busy={isPending} onPress={report} />}
    >
      <ScrollBody>
        <AmountHero
          team={team}
          label={joinFacts(team.name, childOn(charges[0]))}
          amountMinor={request.amountMinor}
          caption={t('charges.some', { title: charges[0].title, count: charges.length })}
        />
        {options.length > 1 && (
          <Segments label={t('charge.method')} options={options} value={method} onChange={setChosen} />
        )}
        <Panel team={team} request={request} />
      </ScrollBody>
    </ScreenFrame>
  );
}

/** Pays the charges in `chargeIds`, a list with commas. One that arrives meanwhile never joins them. */
export function PayScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('finances');
  const { teamId, chargeIds = '' } = params;
  const query = combineQueries([useTeam(teamId), usePaymentDetails(teamId), useMyOpenCharges()]);

  function renderPayment([team, details, open]) {
    const charges = chargesToPay(
      open.filter((charge) => charge.teamId === teamId && chargeIds.split(',').includes(charge.id)),
    );
    if (charges.length > 0) return <Payment team={team} details={details} charges={charges} />;
    const action = { label: t('mine.title'), onPress: () => navigation.popTo('MyCharges') };
    return (
      <ScreenFrame title={t('pay.title')}>
        <BlankSlate icon="check" title={t('pay.nothing')} action={action} />
      </ScreenFrame>
    );
  }

  return (
    <QueryScreen title={t('pay.title')} query={query}>
      {renderPayment}
    </QueryScreen>
  );
}
