import { isOpenCharge, isOwnCharge, unpaidOn } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { SpotRow, useRoster, useTeam } from '@features/teams';
import { ListRow, QueryView, RowGroup, ScreenFrame, ScrollBody, Text } from '@shared/components';
import { combineQueries } from '@shared/data';
import { useNow } from '@shared/hooks';
import { formatDate } from '@shared/libs/formatTime.js';
import { useSession } from '@shared/session';
import { AmountHero } from '../../components/AmountHero.jsx';
import { ChargeTag } from '../../components/ChargeRow.jsx';
import { useCanKeepKitty } from '../../hooks/useCanKeepKitty.js';
import { useCharge } from '../../services/financeQueries.js';
import { showAmount } from '../../utils/showAmount.js';
import { PayerActions } from './components/PayerActions.jsx';
import { Payments } from './components/Payments.jsx';
import { TreasurerActions } from './components/TreasurerActions.jsx';

function ChargeFacts({ charge, spot, onOpenSpot }) {
  const { t } = useTranslation('finances');
  const now = useNow();
  const rest = unpaidOn(charge);
  const isPartPaid = rest > 0 && rest < charge.amountMinor;
  const facts = [
    [
      t(isOpenCharge(charge) ? 'charge.restOpen' : 'charge.restVoid'),
      isPartPaid && showAmount(rest, charge.currency),
    ],
    [t('charge.reportedAs'), charge.reportedMethod && t(`method.${charge.reportedMethod}`)],
    [t('charge.number'), charge.number],
    [t('charge.chargedOn'), formatDate(charge.createdAt)],
    [t('charge.dueDate'), formatDate(charge.dueDate)],
  ].filter(([, value]) => value);
  return (
    <RowGroup>
      {spot && <SpotRow spot={spot} onPress={onOpenSpot} />}
      <ListRow title={t('charges.status')} trailing={<ChargeTag charge={charge} now={now} />} />
      {facts.map(([title, value]) => (
        <ListRow key={title} title={title} trailing={<Text tone="muted">{value}</Text>} />
      ))}
    </RowGroup>
  );
}

export function ChargeScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('finances');
  const { access } = useSession();
  const chargeQuery = useCharge(params.chargeId);
  const teamId = chargeQuery.data?.teamId;
  const teamQuery = useTeam(teamId);
  const query = combineQueries([chargeQuery, teamQuery, useRoster(teamId)]);
  const canChange = useCanKeepKitty(teamId);
  const openMember = () =>
    navigation.navigate('MemberCharges', { teamId, spotId: chargeQuery.data.spotId }, { pop: true });

  return (
    <ScreenFrame title={t('charge.title')} glow={[teamQuery.data?.colorPrimary]}>
      <QueryView query={query}>
        {([charge, team, roster]) => (
          <ScrollBody>
            <AmountHero
              team={team}
              label={team.name}
              amountMinor={charge.amountMinor}
              caption={charge.title}
            />
            {isOwnCharge(access, charge) && !team.archived && <PayerActions charge={charge} />}
            <ChargeFacts
              charge={charge}
              spot={roster.byId[charge.spotId]}
              onOpenSpot={canChange ? openMember : null}
            />
            {canChange && isOpenCharge(charge) && <TreasurerActions charge={charge} />}
            <Payments charge={charge} canChange={canChange} />
          </ScrollBody>
        )}
      </QueryView>
    </ScreenFrame>
  );
}
