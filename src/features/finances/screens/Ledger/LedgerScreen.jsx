import { LEDGER_CATEGORIES, ledgerMonthOf } from '@rinkday/domain';
import { groupBy, without } from 'es-toolkit/array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BlankSlate,
  ChipFilter,
  IconButton,
  QueryView,
  ScreenFrame,
  SectionedList,
  Text,
} from '@shared/components';
import { formatAs } from '@shared/libs/formatTime.js';
import { space } from '@shared/theme';
import { Amount } from '../../components/Amount.jsx';
import { KittyGate } from '../../components/KittyGate.jsx';
import { useCanKeepKitty } from '../../hooks/useCanKeepKitty.js';
import { useKitty, useLedger } from '../../services/financeQueries.js';
import { EntryRow } from './components/EntryRow.jsx';
import { EntrySheet } from './components/EntrySheet.jsx';

const FILTERS = [null, 'charges', ...without(Object.values(LEDGER_CATEGORIES).flat(), 'other'), 'other'];

const byMonth = (entries) =>
  Object.entries(groupBy(entries, (entry) => ledgerMonthOf(entry.date))).map(([month, rows]) => ({
    title: formatAs('LLLL yyyy', month),
    rows,
  }));

function Ledger({ team, roster, onAdd }) {
  const { t } = useTranslation('finances');
  const { currency } = team;
  const [category, setCategory] = useState(null);
  const [opened, setOpened] = useState(null);
  const { data: kitty } = useKitty(team.id);
  const pages = useLedger(team.id, category);
  const add = useCanKeepKitty(team.id) && { label: t('ledger.add'), onPress: onAdd };
  const empty = (
    <BlankSlate
      icon="book-open-outline"
      title={t(category ? 'ledger.emptyCategory' : 'ledger.emptyTitle')}
      text={t('ledger.emptyText')}
      action={add}
    />
  );

  return (
    <ScreenFrame
      title={t('ledger.title')}
      glow={[team.colorPrimary]}
      actions={add && <IconButton icon="plus" {...add} />}
    >
      <View style={styles.top}>
        <View style={styles.balance}>
          <Text tone="muted">{t('kitty.balance')}</Text>
          {kitty && <Amount variant="figure" amountMinor={kitty.balanceMinor} currency={currency} />}
        </View>
        <ChipFilter
          label={t('ledger.category')}
          options={FILTERS.map((value) => ({ value, label: t(value ? `category.${value}` : 'ledger.all') }))}
          value={category}
          onChange={setCategory}
        />
      </View>
      <QueryView query={pages} empty={empty}>
        {(entries) => (
          <SectionedList
            key={category}
            sections={byMonth(entries)}
            pages={pages}
            renderRow={(entry) => (
              <EntryRow {...{ entry, roster, currency }} onPress={() => setOpened(entry)} />
            )}
          />
        )}
      </QueryView>
      {opened && <EntrySheet entry={opened} {...{ roster, currency }} onClose={() => setOpened(null)} />}
    </ScreenFrame>
  );
}

export function LedgerScreen({ route: { params }, navigation }) {
  const { t } = useTranslation('finances');
  const onAdd = () => navigation.navigate('NewLedgerEntry', params);
  return (
    <KittyGate teamId={params.teamId} title={t('ledger.title')}>
      {(team, roster) => <Ledger team={team} roster={roster} onAdd={onAdd} />}
    </KittyGate>
  );
}

const styles = StyleSheet.create({
  top: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.xs },
  balance: { minHeight: 36, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
