import { SIDES } from '@rinkday/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EntrySheet } from '@features/games/components/entry/EntrySheet.jsx';
import { FigureTable } from '@features/games/components/FigureTable.jsx';
import { momentNow, stoppingClock } from '@features/games/hooks/useGameClock.js';
import { useRecorder } from '@features/games/hooks/useRecorder.js';
import { useSteadyCallback } from '@features/games/hooks/useSteadyCallback.js';
import { periodTable } from '@features/games/utils/tables.js';
import { Notice } from '@shared/components';
import { space } from '@shared/theme';
import { ClockCard } from './ClockCard.jsx';
import { DeskMenu } from './DeskMenu.jsx';
import { LastEntry } from './LastEntry.jsx';
import { NextStep } from './NextStep.jsx';
import { ScoringFrame } from './ScoringFrame.jsx';
import { ShootoutPad, TeamPad } from './TeamPad.jsx';

/** The buttons and the sheet that they open, apart from the rest so that opening it draws nothing else again. */
function Controls({ match, record }) {
  const { summary, benches } = match;
  // Kept as an element, so that an open sheet is not drawn again at each word from the server.
  const [sheet, setSheet] = useState(null);
  const open = (entry) =>
    setSheet(
      <EntrySheet
        key={`${entry.kind} ${entry.side}`}
        match={match}
        entry={entry}
        onClose={() => setSheet(null)}
      />,
    );

  const onTap = useSteadyCallback((action, side) => {
    const { teamId } = benches[side];
    const moment = momentNow(summary);
    if (action === 'shot') return record([{ kind: 'shot', teamId, ...moment }]);
    if (summary.shootout) return record([{ kind: 'shootoutAttempt', teamId, scored: action === 'goal' }]);

    open({ kind: action, side, ...moment });
    // A goal or a penalty comes with a whistle. A goalie can change on the fly.
    const stopsPlay = !summary.rules.runningTime && action !== 'goalieChange';
    if (summary.runningSince && stopsPlay) record(stoppingClock(summary));
  });

  return (
    <>
      <LastEntry match={match} record={record} onOpen={open} />
      <View style={styles.pads}>
        {SIDES.map((side) =>
          summary.shootout ? (
            <ShootoutPad key={side} bench={benches[side]} shootout={summary.shootout} onTap={onTap} />
          ) : (
            <TeamPad key={side} bench={benches[side]} shots={summary.shots[side]} onTap={onTap} />
          ),
        )}
      </View>
      {sheet}
    </>
  );
}

export function ScoringDesk({ match }) {
  const { t } = useTranslation('games');
  const record = useRecorder(match.game.id);
  const winner = match.benches[match.summary.shootout?.winner];
  return (
    <ScoringFrame match={match} actions={<DeskMenu match={match} record={record} />}>
      {!match.summary.shootout && <ClockCard match={match} record={record} />}
      <FigureTable label={t('match.byPeriod')} table={periodTable(match)} strongColumn={-1} />
      <Controls match={match} record={record} />
      {winner && <Notice tone="good" text={t('shootout.won', { team: winner.team.name })} />}
      <NextStep match={match} record={record} />
    </ScoringFrame>
  );
}

const styles = StyleSheet.create({
  pads: { flexGrow: 1, flexDirection: 'row', gap: space.sm },
});
