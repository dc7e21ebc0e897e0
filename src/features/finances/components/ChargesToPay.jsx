import { groupBy } from 'es-toolkit/array';
import { RowGroup, Section } from '@shared/components';
import { useNow } from '@shared/hooks';
import { ChargeRow } from './ChargeRow.jsx';
import { PayButton } from './PayButton.jsx';

/** The family's open charges, with a card and a Pay button for each spot. `titleOf(charge)` heads the card. */
export function ChargesToPay({ charges, titleOf }) {
  const now = useNow();
  return Object.entries(groupBy(charges, (charge) => charge.spotId)).map(([spotId, own]) => (
    <Section key={spotId} title={titleOf(own[0])}>
      <RowGroup>
        {own.map((charge) => (
          <ChargeRow key={charge.id} charge={charge} now={now} />
        ))}
      </RowGroup>
      <PayButton charges={own} />
    </Section>
  ));
}
