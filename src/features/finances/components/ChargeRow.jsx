import { useNavigation } from '@react-navigation/native';
import { chargeStanding, dayOf } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow, Tag } from '@shared/components';
import { formatNearDay } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { Amount } from './Amount.jsx';

const TONES = { open: 'warning', overdue: 'danger', reported: 'accent', paid: 'good', void: 'muted' };

export function ChargeTag({ charge, now }) {
  const { t } = useTranslation('finances');
  const standing = chargeStanding(charge, dayOf(now));
  return <Tag label={t(`standing.${standing}`)} tone={TONES[standing]} />;
}

/** `whose` says whose charge it is, where the list does not. */
export function ChargeRow({ charge, whose, now, ...row }) {
  const { t } = useTranslation('finances');
  const navigation = useNavigation();
  const when = charge.closedAt
    ? formatNearDay(charge.closedAt, now)
    : t('charge.due', { day: formatNearDay(charge.dueDate, now) });
  return (
    <ListRow
      title={charge.title}
      subtitle={joinFacts(whose, when)}
      trailing={
        <View style={styles.end}>
          <Amount amountMinor={charge.amountMinor} currency={charge.currency} />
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
