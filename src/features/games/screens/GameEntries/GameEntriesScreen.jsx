import { SIDES } from '@rinkday/domain';
import { range } from 'es-toolkit/math';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BlankSlate,
  Button,
  ButtonRow,
  Crest,
  ListRow,
  ScreenFrame,
  Section,
  SectionedList,
  Segments,
  Sheet,
  Text,
} from '@shared/components';
import { space } from '@shared/theme';
import { ClockNote } from '../../components/ClockNote.jsx';
import { EntrySheet } from '../../components/entry/EntrySheet.jsx';
import { glowOf } from '../../components/Scoreboard.jsx';
import { ScorerGate } from '../../components/ScorerGate.jsx';
import { useClockFace } from '../../hooks/useClockFace.js';
import { momentNow } from '../../hooks/useGameClock.js';
import { describeAssists, describeEntry, periodName } from '../../utils/wording.js';

const ADDABLE_KINDS = ['goal', 'penalty', 'shot', 'goalieChange'];

function KindSheet({ benches, onPick, onClose }) {
  const { t } = useTranslation('games');
  return (
    <Sheet title={t('entries.add')} onClose={onClose}>
      {SIDES.map((side) => (
        <Section key={side} title={benches[side].team.name}>
          <ButtonRow>
            {ADDABLE_KINDS.map((kind) => (
              <Button
                key={kind}
                kind="secondary"
                label={t(`kind.${kind}`)}
                aria-label={t('entry.line', { what: t(`kind.${kind}`), who: benches[side].team.name })}
                onPress={() => onPick({ kind, side })}
              />
            ))}
          </ButtonRow>
        </Section>
      ))}
    </Sheet>
  );
}

function Entries({ match }) {
  const { t } = useTranslation('games');
  const { summary, benches } = match;
  const { face } = useClockFace(summary.rules);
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
            <Segments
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
          <ListRow
            leading={<Crest team={benches[play.side].team} size={32} />}
            title={describeEntry(play, match)}
            subtitle={play.assistIds && describeAssists(play, benches[play.side])}
            trailing={
              play.clock ? (
                <Text variant="number" tone="muted">
                  {face(play)}
                </Text>
              ) : undefined
            }
            onPress={() => setEntry(play)}
          />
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
