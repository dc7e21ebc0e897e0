import { SIDES } from '@rinkday/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EntrySheet } from '@features/games/components/entry/EntrySheet.jsx';
import { clockEntry, momentNow } from '@features/games/hooks/useGameClock.js';
import { useSteadyCallback } from '@shared/hooks';
import { space } from '@shared/theme';
import { LastEntry } from './LastEntry.jsx';
import { ShootoutPad, TeamPad } from './TeamPad.jsx';

/** The buttons and the sheet that they open, apart from the rest so that opening it draws nothing else again. */
export function Controls({ match, record, compact }) {
  const { summary, benches } = match;
  // Kept as an element, so that an open sheet is not drawn again at each word from the server.
  const [sheet, setSheet] = useState(null);
  const open = useSteadyCallback((entry) =>
    setSheet(
      <EntrySheet
        key={`${entry.kind} ${entry.side}`}
        match={match}
        entry={entry}
        onClose={() => setSheet(null)}
      />,
    ),
  );

  const onTap = useSteadyCallback((action, side) => {
    const { teamId } = benches[side];
    const moment = momentNow(summary);
    if (action === 'shot') return record([{ kind: 'shot', teamId, ...moment }]);
    if (summary.shootout) return record([{ kind: 'shootoutAttempt', teamId, scored: action === 'goal' }]);
    open({ kind: action, side, ...moment });
    // A goal or a penalty comes with a whistle. A goalie can change on the fly.
    const stopsPlay = !summary.rules.runningTime && action !== 'goalieChange';
    if (summary.runningSince && stopsPlay) record([clockEntry(moment, false)]);
  });

  return (
    <>
      <LastEntry match={match} record={record} onOpen={open} />
      <View style={styles.pads}>
        {SIDES.map((side) =>
          summary.shootout ? (
            <ShootoutPad key={side} bench={benches[side]} shootout={summary.shootout} onTap={onTap} />
          ) : (
            <TeamPad
              key={side}
              bench={benches[side]}
              shots={summary.shots[side]}
              compact={compact}
              onTap={onTap}
            />
          ),
        )}
      </View>
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  pads: { flexGrow: 1, flexDirection: 'row', gap: space.lg },
});
