import { formatStat, latestLines, linesInSeason, statValue, sumLines } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Section, Text } from '@shared/components';
import { formatAs, formatDate } from '@shared/libs/formatTime.js';
import { radius, space } from '@shared/theme';
import { useSpokenFigures } from '../hooks/useSpokenFigures.js';
import { useRecentLines } from '../services/statQueries.js';

const GAMES = 10;
const TALLEST_BAR = 72;

// A bar is the `whole`, made of `parts` from the top down. `leastScale` keeps a quiet night from filling the chart.
const CHARTS = {
  players: {
    whole: 'points',
    parts: { assists: 'bg-outline', goals: 'bg-accent' },
    rate: 'pointsPerGame',
    leastScale: 3,
  },
  goalies: {
    whole: 'shotsAgainst',
    parts: { goalsAgainst: 'bg-outline', saves: 'bg-accent' },
    rate: 'savePercentage',
    leastScale: 20,
  },
};

function Bar({ board, game, line, unitHeight }) {
  const { t } = useTranslation('stats');
  const { whole, parts } = CHARTS[board];
  const figures = useSpokenFigures()(Object.keys(parts).reverse(), line);
  const label = t('chart.bar', { day: formatDate(game.start, game.timeZone), figures });
  return (
    <View accessible role="img" aria-label={label} style={styles.game}>
      <Text
        variant="overline"
        tone={statValue(whole, line) > 0 ? 'ink' : 'muted'}
        maxFontSizeMultiplier={1.3}
      >
        {formatStat(whole, line)}
      </Text>
      <View className="bg-line" style={styles.bar}>
        {Object.entries(parts).map(([part, paint]) => (
          <View key={part} className={paint} style={{ height: line[part] * unitHeight }} />
        ))}
      </View>
      <Text variant="small" tone={game.record ? 'muted' : 'good'} centered allowFontScaling={false}>
        {formatAs('d\nLLL', game.start, game.timeZone)}
      </Text>
    </View>
  );
}

/** A skater's points or a goalie's saves, as `board` says, in each of their latest games of one season. */
export function GameChart({ board, team, spot, seasonKey, liveLines }) {
  const { t } = useTranslation('stats');
  const { whole, parts, rate, leastScale } = CHARTS[board];
  const { data: stored } = useRecentLines(team, spot, GAMES);
  const dressedFor = stored ? latestLines(linesInSeason([...stored, ...liveLines], seasonKey), GAMES) : [];
  const games = dressedFor.filter((game) => game[board][spot.id]);
  if (games.length === 0) return null;

  const lines = games.map((game) => game[board][spot.id]);
  const unitHeight = TALLEST_BAR / Math.max(leastScale, ...lines.map((line) => statValue(whole, line)));
  return (
    <Section title={t(`chart.${board}.title`)}>
      <Card>
        <View style={styles.line}>
          <Text variant="figure">{formatStat(rate, sumLines(lines))}</Text>
          <Text variant="caption" tone="muted">
            {t(`chart.${board}.rate`, { count: games.length })}
          </Text>
        </View>
        <View style={styles.bars}>
          {games.map((game, index) => (
            <Bar key={game.gameId} game={game} line={lines[index]} board={board} unitHeight={unitHeight} />
          ))}
        </View>
        <View aria-hidden style={styles.legend}>
          {Object.entries(parts).map(([part, paint]) => (
            <View key={part} style={styles.line}>
              <View className={paint} style={styles.swatch} />
              <Text variant="small" tone="muted">
                {t(`column.${part}.long`)}
              </Text>
            </View>
          ))}
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  game: { flex: 1, alignItems: 'center', gap: space.xs },
  bar: { width: 18, minHeight: 3, borderRadius: space.xs, overflow: 'hidden' },
  legend: { flexDirection: 'row-reverse', justifyContent: 'center', gap: space.lg },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
});
