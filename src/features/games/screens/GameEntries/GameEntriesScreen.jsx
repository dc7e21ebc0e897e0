import { range } from 'es-toolkit/math';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BlankSlate, Button, Notice, ScreenFrame, SectionedList, ViewSwitch } from '@shared/components';
import { space } from '@shared/theme';
import { ClockNote } from '../../components/ClockNote.jsx';
import { EntryRow } from '../../components/entry/EntryRow.jsx';
import { EntrySheet } from '../../components/entry/EntrySheet.jsx';
import { glowOf } from '../../components/Scoreboard.jsx';
import { ScorerGate } from '../../components/ScorerGate.jsx';
import { momentNow } from '../../hooks/useGameClock.js';
import { periodName } from '../../utils/wording.js';
import { KindSheet } from './components/KindSheet.jsx';

function Entries({ match }) {
  const { t } = useTranslation('games');
  const { summary, benches } = match;
  const [showsShots, setShowsShots] = useState(false);
  const [isAdding, setAdding] = useState(false);
  const [entry, setEntry] = useState(null);

  const plays = summary.plays.filter(({ kind }) => (kind === 'shot') === showsShots);
  const sections = [
    {
      title: t('period.shootout'),
      rows: showsShots ? [] : [...(summary.shootout?.attempts ?? [])].reverse(),
    },
    ...range(summary.period, 0, -1).map((period) => ({
      title: periodName(summary.rules, period),
      rows: plays.filter((play) => play.period === period).reverse(),
    })),
  ];
  const filters = [
    { value: false, label: t('entries.plays') },
    { value: true, label: t('entries.shots') },
  ];

  function add(choice) {
    setAdding(false);
    setEntry({ ...choice, ...momentNow(summary) });
  }

  return (
    <ScreenFrame
      title={t('entries.title')}
      glow={glowOf(benches)}
      footer={<Button icon="plus" label={t('entries.add')} onPress={() => setAdding(true)} />}
      syncsOffline
    >
      <SectionedList
        sections={sections}
        header={
          <View style={styles.header}>
            {summary.overruled && <Notice text={t('entries.overruled')} />}
            <ViewSwitch
              label={t('entries.show')}
              options={filters}
              value={showsShots}
              onChange={setShowsShots}
            />
            {plays.length > 0 && <ClockNote />}
          </View>
        }
        ListEmptyComponent={
          <BlankSlate icon="playlist-edit" title={t('entries.emptyTitle')} text={t('entries.emptyText')} />
        }
        renderRow={(play) => (
          <EntryRow match={match} play={play} showsPeriod={false} onPress={() => setEntry(play)} />
        )}
      />
      {isAdding && <KindSheet benches={benches} onPick={add} onClose={() => setAdding(false)} />}
      {entry && (
        <EntrySheet match={match} entry={entry} asksTime={!entry.id} onClose={() => setEntry(null)} />
      )}
    </ScreenFrame>
  );
}

export function GameEntriesScreen({ route }) {
  const { t } = useTranslation('games');
  return (
    <ScorerGate gameId={route.params.gameId} title={t('entries.title')}>
      {(match) => <Entries match={match} />}
    </ScorerGate>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.sm },
});
