import { SIDES } from '@rinkday/domain';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EntrySheet } from '@features/games/components/entry/EntrySheet.jsx';
import { FigureTable } from '@features/games/components/FigureTable.jsx';
import { momentNow, stoppingClock } from '@features/games/hooks/useGameClock.js';
import { useRecorder } from '@features/games/hooks/useRecorder.js';
import { periodTable } from '@features/games/utils/tables.js';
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
  const [entry, setEntry] = useState(null);
  const latest = useRef(summary);
  useLayoutEffect(() => void (latest.current = summary));

  const onTap = useCallback(
    (action, side) => {
      const { teamId } = benches[side];
      const moment = momentNow(latest.current);
      if (action === 'shot') return record([{ kind: 'shot', teamId, ...moment }]);
      if (action.startsWith('attempt'))
        return record([{ kind: 'shootoutAttempt', teamId, scored: action === 'attemptScored' }]);

      setEntry({ kind: action, side, ...moment });
      // A goal or a penalty comes with a whistle. A goalie can change on the fly.
      const { rules, runningSince } = latest.current;
      if (runningSince && !rules.runningTime && action !== 'goalieChange')
        record(stoppingClock(latest.current));
    },
    [benches, record],
  );

  return (
    <>
      <LastEntry match={match} record={record} onOpen={setEntry} />
      <View style={styles.pads}>
        {SIDES.map((side) =>
          summary.shootout ? (
            <ShootoutPad key={side} bench={benches[side]} shootout={summary.shootout} onTap={onTap} />
          ) : (
            <TeamPad key={side} bench={benches[side]} shots={summary.shots[side]} onTap={onTap} />
          ),
        )}
      </View>
      {entry && <EntrySheet match={match} entry={entry} onClose={() => setEntry(null)} />}
    </>
  );
}

export function ScoringDesk({ match }) {
  const { t } = useTranslation('games');
  const record = useRecorder(match.game.id);
  return (
    <ScoringFrame match={match} actions={<DeskMenu match={match} record={record} />}>
      {!match.summary.shootout && <ClockCard match={match} record={record} />}
      <FigureTable label={t('match.byPeriod')} table={periodTable(match)} strongColumn={-1} />
      <Controls match={match} record={record} />
      <NextStep summary={match.summary} record={record} />
    </ScoringFrame>
  );
}

const styles = StyleSheet.create({
  pads: { flexGrow: 1, flexDirection: 'row', gap: space.sm },
});
