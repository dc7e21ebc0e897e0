import { SYSTEM_PRICE_CODES } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import {
  BlankSlate,
  IconButton,
  QueryView,
  RowGroup,
  ScreenFrame,
  ScrollBody,
  Section,
} from '@shared/components';
import { KittyGate } from '../../components/KittyGate.jsx';
import { PriceRow } from '../../components/PriceRow.jsx';
import { useCanKeepKitty } from '../../hooks/useCanKeepKitty.js';
import { usePriceList } from '../../services/financeQueries.js';

export function PriceListScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('finances');
  const { teamId } = params;
  const priceList = usePriceList(teamId);
  const canChange = useCanKeepKitty(teamId);
  const edit = (which) => (canChange ? () => navigation.navigate('PriceItem', { teamId, ...which }) : null);
  const add = canChange && { label: t('prices.add'), onPress: edit() };

  const renderList = ({ custom, system }, currency) => (
    <ScrollBody>
      <Section title={t('prices.system')}>
        <RowGroup>
          {SYSTEM_PRICE_CODES.map((systemCode) => (
            <PriceRow
              key={systemCode}
              item={system[systemCode] ?? { systemCode }}
              currency={currency}
              onPress={edit({ systemCode })}
            />
          ))}
        </RowGroup>
      </Section>
      {custom.length === 0 ? (
        <BlankSlate
          icon="tag-outline"
          title={t('prices.emptyTitle')}
          text={t('prices.emptyText')}
          action={add}
        />
      ) : (
        <Section title={t('prices.custom')}>
          <RowGroup>
            {custom.map((item) => (
              <PriceRow
                key={item.id}
                item={item}
                currency={currency}
                onPress={edit({ priceItemId: item.id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </ScrollBody>
  );

  return (
    <KittyGate teamId={teamId} title={t('prices.title')}>
      {(team) => (
        <ScreenFrame
          title={t('prices.title')}
          glow={[team.colorPrimary]}
          actions={add && <IconButton icon="plus" {...add} />}
        >
          <QueryView query={priceList}>{(list) => renderList(list, team.currency)}</QueryView>
        </ScreenFrame>
      )}
    </KittyGate>
  );
}
