import { useKeepAwake } from 'expo-keep-awake';
import { createContext, memo, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FigureTable } from '@features/games/components/FigureTable.jsx';
import { glowOf, Scoreboard } from '@features/games/components/Scoreboard.jsx';
import { SyncNotices } from '@features/games/components/SyncNotices.jsx';
import { useRecorder } from '@features/games/hooks/useRecorder.js';
import { periodTable } from '@features/games/utils/tables.js';
import { briefName } from '@features/games/utils/wording.js';
import { IconButton, Notice, ScreenFrame, Text } from '@shared/components';
import { space } from '@shared/theme';
import { ClockCard } from './ClockCard.jsx';
import { Controls } from './Controls.jsx';
import { DeskMenu } from './DeskMenu.jsx';
import { NextStep } from './NextStep.jsx';

// On a shorter screen, or with large text, first the team names give way and then the goals by period,
// so that no button needs a scroll.
const HEIGHT_FOR_ALL = 760;
const HEIGHT_FOR_PERIODS = 700;

// The match goes past the frame, whose header and glow a tap then need not draw again.
const DeskContext = createContext(null);

const OpenMenu = (props) => <DeskMenu {...useContext(DeskContext)} {...props} />;

function Menu() {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(null);
  return (
    <>
      <IconButton icon="dots-horizontal" label={t('action.more')} onPress={() => setSheet('options')} />
      {sheet && <OpenMenu sheet={sheet} onSheet={setSheet} />}
    </>
  );
}

function Desk() {
  const { t } = useTranslation('games');
  const { match, record } = useContext(DeskContext);
  const { summary, benches } = match;
  const { top, bottom } = useSafeAreaInsets();
  const screen = useWindowDimensions();
  const height = (screen.height - top - bottom) / Math.max(screen.fontScale, 1);
  const compact = height < HEIGHT_FOR_ALL;
  const winner = benches[summary.shootout?.winner];
  return (
    <>
      <SyncNotices match={match} toldOnce />
      <Scoreboard benches={benches} score={summary.score} nameOf={compact ? null : briefName} />
      {summary.shootout ? (
        <Text variant="heading" role="heading" centered>
          {t('period.shootout')}
        </Text>
      ) : (
        <ClockCard match={match} record={record} />
      )}
      {height >= HEIGHT_FOR_PERIODS && (
        <FigureTable label={t('match.byPeriod')} table={periodTable(match)} strongColumn={-1} />
      )}
      <Controls match={match} record={record} compact={compact} />
      {winner && <Notice tone="good" text={t('shootout.won', { team: winner.team.name })} />}
      <NextStep match={match} record={record} />
    </>
  );
}

const DeskFrame = memo(function DeskFrame({ benches }) {
  const { t } = useTranslation('games');
  return (
    <ScreenFrame title={t('scoring.title')} glow={glowOf(benches)} actions={<Menu />} syncsOffline>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Desk />
      </ScrollView>
    </ScreenFrame>
  );
});

export function ScoringDesk({ match }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const record = useRecorder(match.game.id);
  return (
    <DeskContext value={{ match, record }}>
      <DeskFrame benches={match.benches} />
    </DeskContext>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.sm,
  },
});
