import { awaitsPayment, unpaidByCurrency } from '@rinkday/domain';
import { uniq } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTeams } from '@features/teams';
import { BlankSlate, ButtonRow, FigureTile, QueryView, ScreenFrame, SectionedList } from '@shared/components';
import { combineQueries } from '@shared/data';
import { useNow } from '@shared/hooks';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { space } from '@shared/theme';
import { ChargeRow } from '../../components/ChargeRow.jsx';
import { ChargesToPay } from '../../components/ChargesToPay.jsx';
import { useChildOnSpot } from '../../hooks/useChildOnSpot.js';
import { useMyClosedCharges, useMyOpenCharges } from '../../services/financeQueries.js';
import { showAmount } from '../../utils/showAmount.js';

function StillOpen({ charges, titleOf }) {
  const { t } = useTranslation('finances');
  if (charges.length === 0)
    return <BlankSlate icon="check" title={t('mine.emptyTitle')} text={t('mine.emptyText')} />;

  const totals = unpaidByCurrency(charges.filter(awaitsPayment));
  return (
    <View style={styles.open}>
      {totals.length > 0 && (
        <ButtonRow>
          {totals.map(({ currency, amountMinor }) => (
            <FigureTile
              key={currency}
              label={t('mine.toPay', { currency, count: totals.length })}
              figure={showAmount(amountMinor, currency)}
            />
          ))}
        </ButtonRow>
      )}
      <ChargesToPay charges={charges} titleOf={titleOf} />
    </View>
  );
}

export function MyChargesScreen() {
  const { t } = useTranslation('finances');
  const now = useNow();
  const childOn = useChildOnSpot();
  const history = useMyClosedCharges();
  const query = combineQueries([useMyOpenCharges(), { ...history, data: history.data ?? [] }]);
  const { data: teams = [] } = useTeams(uniq((query.data ?? []).flat().map(({ teamId }) => teamId)));

  function renderCharges([open, closed]) {
    const whose = (charge) => joinFacts(teams.find(({ id }) => id === charge.teamId)?.name, childOn(charge));
    return (
      <SectionedList
        header={<StillOpen charges={open} titleOf={whose} />}
        sections={[{ title: t('mine.earlier'), rows: closed }]}
        pages={history}
        renderRow={(charge) => <ChargeRow charge={charge} about={whose(charge)} now={now} />}
      />
    );
  }

  return (
    <ScreenFrame title={t('mine.title')}>
      <QueryView query={query}>{renderCharges}</QueryView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  open: { gap: space.gutter, paddingBottom: space.sm },
});
