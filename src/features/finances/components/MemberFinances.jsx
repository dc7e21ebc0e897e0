import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, Notice, QueryView, RowGroup, ScrollBody, Section, Text } from '@shared/components';
import { combineQueries } from '@shared/data';
import { useChildOnSpot } from '../hooks/useChildOnSpot.js';
import { useMyOpenCharges, usePriceList } from '../services/financeQueries.js';
import { ChargesToPay } from './ChargesToPay.jsx';
import { PriceRow } from './PriceRow.jsx';

/** The Finances tab for those who do not keep the kitty. */
export function MemberFinances({ team }) {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const childOn = useChildOnSpot();

  function renderTab([open, { custom, system }]) {
    const charges = open.filter((charge) => charge.teamId === team.id);
    const items = [...custom, ...Object.values(system)];
    return (
      <ScrollBody>
        {charges.length === 0 && <Notice tone="good" text={t('mine.nothingOwed', { team: team.name })} />}
        <ChargesToPay charges={charges} titleOf={(charge) => childOn(charge) ?? t('mine.yours')} />
        <RowGroup>
          <ListRow
            icon="wallet-outline"
            title={t('mine.title')}
            subtitle={t('mine.about')}
            onPress={() => navigation.navigate('MyCharges')}
          />
        </RowGroup>
        <Section title={t('prices.title')}>
          {items.length === 0 && <Text tone="muted">{t('prices.noneYet')}</Text>}
          <RowGroup>
            {items.map((item) => (
              <PriceRow key={item.id} item={item} currency={team.currency} />
            ))}
          </RowGroup>
        </Section>
      </ScrollBody>
    );
  }

  return (
    <QueryView query={combineQueries([useMyOpenCharges(), usePriceList(team.id)])}>{renderTab}</QueryView>
  );
}
