import { CHARGE_STATUSES, CHARGES_PER_PAYMENT } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BlankSlate, IconButton, LongList, QueryView, ScreenFrame, ViewSwitch } from '@shared/components';
import { useNow } from '@shared/hooks';
import { space } from '@shared/theme';
import { ChargeRow } from '../../components/ChargeRow.jsx';
import { KittyGate } from '../../components/KittyGate.jsx';
import { RecordPaymentButton } from '../../components/RecordPaymentButton.jsx';
import { useCanKeepKitty } from '../../hooks/useCanKeepKitty.js';
import { useTeamCharges } from '../../services/financeQueries.js';

function TeamCharges({ team, roster, spotId, onNew }) {
  const { t } = useTranslation('finances');
  const now = useNow();
  const [status, setStatus] = useState('open');
  const pages = useTeamCharges({ teamId: team.id, spotId, status });
  const create = useCanKeepKitty(team.id) && { label: t('charge.new'), onPress: onNew };
  const canSettle = create && Boolean(spotId) && status === 'open' && pages.data?.length > 0;
  const byName = (charge) => !spotId && { title: roster.byId[charge.spotId]?.name, about: charge.title };
  const renderRow = (charge) => <ChargeRow numbered charge={charge} now={now} {...byName(charge)} />;

  return (
    <ScreenFrame
      title={roster.byId[spotId]?.name ?? t('charges.title')}
      glow={[team.colorPrimary]}
      actions={create && <IconButton icon="plus" {...create} />}
      footer={canSettle && <RecordPaymentButton charges={pages.data.slice(0, CHARGES_PER_PAYMENT)} />}
    >
      <View style={styles.filter}>
        <ViewSwitch
          label={t('charges.status')}
          options={CHARGE_STATUSES.map((value) => ({ value, label: t(`standing.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      </View>
      <QueryView
        query={pages}
        empty={
          <BlankSlate icon="receipt-text-outline" title={t(`charges.empty.${status}`)} action={create} />
        }
      >
        {(charges) => <LongList key={status} data={charges} pages={pages} renderRow={renderRow} />}
      </QueryView>
    </ScreenFrame>
  );
}

/** All of a team's charges, or with a `spotId`, one member's. */
export function TeamChargesScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('finances');
  const onNew = () => navigation.navigate('NewCharge', params);
  return (
    <KittyGate teamId={params.teamId} title={t('charges.title')}>
      {(team, roster) => <TeamCharges {...{ team, roster, onNew }} spotId={params.spotId} />}
    </KittyGate>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
