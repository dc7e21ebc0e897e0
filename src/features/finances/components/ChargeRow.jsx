import { useNavigation } from '@react-navigation/native';
import { chargeStanding, dayOf, paymentsOf, sumAmounts } from '@rinkday/domain';
import { compact } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow, Tag } from '@shared/components';
import { formatNearDay } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { showAmount } from '../utils/showAmount.js';
import { Amount } from './Amount.jsx';

const TONES = { open: 'warning', overdue: 'danger', reported: 'accent', paid: 'good', void: 'muted' };

export function ChargeTag({ charge, now }) {
  const { t } = useTranslation('finances');
  const standing = chargeStanding(charge, dayOf(now));
  return <Tag label={t(`standing.${standing}`)} tone={TONES[standing]} />;
}

/** `about` is a line below the title, and `numbered` adds the number that a bank statement shows. */
export function ChargeRow({ charge, about, numbered = false, now, ...row }) {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const { status, amountMinor, currency } = charge;
  const payments = paymentsOf(charge);
  const partPaid = status === 'paid' ? 0 : sumAmounts(payments);
  const closedOn = status === 'paid' ? payments.at(-1).date : charge.closedAt;
  const lines = [
    about,
    partPaid &&
      t('charge.partPaid', {
        paid: showAmount(partPaid, currency),
        whole: showAmount(amountMinor, currency),
      }),
    joinFacts(
      numbered && t('charges.numbers', { numbers: charge.number }),
      closedOn ? formatNearDay(closedOn, now) : t('charge.due', { day: formatNearDay(charge.dueDate, now) }),
    ),
  ];
  return (
    <ListRow
      title={charge.title}
      subtitle={compact(lines).join('\n')}
      trailing={
        <View style={styles.end}>
          <Amount amountMinor={amountMinor - partPaid} currency={currency} />
          <ChargeTag charge={charge} now={now} />
        </View>
      }
      onPress={() => navigation.navigate('Charge', { chargeId: charge.id })}
      {...row}
    />
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'flex-end', gap: 2 },
});
