import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FigureTable } from '@features/games/components/FigureTable.jsx';
import { PenaltyClocks } from '@features/games/components/PenaltyClocks.jsx';
import { Scoreboard } from '@features/games/components/Scoreboard.jsx';
import { useClockFace } from '@features/games/hooks/useClockFace.js';
import { useGameClock } from '@features/games/hooks/useGameClock.js';
import { periodTable } from '@features/games/utils/tables.js';
import { describeState } from '@features/games/utils/wording.js';
import { Card, Tag, Text } from '@shared/components';
import { formatDay, formatTime } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { space } from '@shared/theme';

function LiveState({ match }) {
  const { summary } = match;
  const moment = { period: summary.period, clock: useGameClock(summary, ({ clock }) => clock) };
  const { face } = useClockFace(summary.rules);
  return (
    <>
      <Tag tone="danger" label={joinFacts(describeState(summary), !summary.shootout && face(moment))} />
      {!summary.shootout && <PenaltyClocks match={match} moment={moment} style={styles.centered} />}
    </>
  );
}

export function MatchHero({ match }) {
  const { t } = useTranslation('games');
  const { game, summary, benches } = match;
  const state = game.state === 'cancelled' ? game.state : summary.state;
  return (
    <View style={styles.hero}>
      <Scoreboard benches={benches} score={summary.state !== 'scheduled' && summary.score}>
        <Text variant="figure">
          {game.timeTbd ? t('state.timeTbd') : formatTime(game.start, game.timeZone)}
        </Text>
        <Text variant="caption" tone="muted">
          {formatDay(game.start, game.timeZone)}
        </Text>
      </Scoreboard>
      <View style={[styles.centered, styles.state]}>
        {state === 'live' && <LiveState match={match} />}
        {state === 'final' && <Tag label={describeState(summary)} />}
        {state === 'cancelled' && <Tag tone="danger" label={t('state.cancelled')} />}
      </View>
      {summary.periods.length > 0 && (
        <Card>
          <FigureTable label={t('match.byPeriod')} table={periodTable(match)} strongColumn={-1} />
          {summary.overruled && (
            <Text variant="small" tone="muted">
              {t('match.overruled')}
            </Text>
          )}
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.md },
  centered: { alignItems: 'center' },
  state: { gap: space.xs },
});
