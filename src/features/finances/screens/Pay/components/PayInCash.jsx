import { hasWayToPay, kittyKeepers } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { SpotRow, useRoster } from '@features/teams';
import { RowGroup, Text } from '@shared/components';

export function PayInCash({ team, request }) {
  const { t } = useTranslation('finances');
  const keepers = kittyKeepers(useRoster(team.id).data?.active ?? []);
  return (
    <>
      <Text tone="muted" centered>
        {t(hasWayToPay(request) ? 'pay.cashText' : 'pay.noDetails')}
      </Text>
      <RowGroup>
        {keepers.map((spot) => (
          <SpotRow key={spot.id} spot={spot} subtitle={t('pay.keeper')} />
        ))}
      </RowGroup>
    </>
  );
}
