import { formatStat, latestLines, linesInSeason, statValue, sumLines } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Section, Text } from '@shared/components';
import { formatAs, formatDate } from '@shared/libs/formatTime.js';
import { radius, space } from '@shared/theme';
import { useRecentLines } from '../services/statQueries.js';

const GAMES = 10;
const TALLEST_BAR = 72;
// So that a single point is not drawn as a career night.
const LEAST_SCALE = 3;
const PARTS = [
  ['assists', 'bg-outline'],
  ['goals', 'bg-accent'],
];

function Bar({ game, line, pointHeight }) {
  const { t } = useTranslation('stats');
  const { goals, assists } = line;
  const label = t('chart.bar', { day: formatDate(game.start, game.timeZone), goals, assists });
  return (
    <View accessible role="img" aria-label={label} style={styles.game}>
      <Text variant="overline" tone={goals + assists > 0 ? 'ink' : 'muted'} maxFontSizeMultiplier={1.3}>
        {formatStat('points', line)}
      </Text>
      <View className="bg-line" style={styles.bar}>
        {PARTS.map(([part, paint]) => (
          <View key={part} className={paint} style={{ height: line[part] * pointHeight }} />
        ))}
      </View>
      <Text variant="small" tone={game.record ? 'muted' : 'good'} centered allowFontScaling={false}>
        {formatAs('d\nLLL', game.start, game.timeZone)}
      </Text>
    </View>
  );
}

/** A skater's goals and assists in each of their latest games of one season. */
export function PointsChart({ team, spot, seasonKey, liveLines }) {
  const { t } = useTranslation('stats');
  const { data: stored } = useRecentLines(team, spot, GAMES);
  const games = stored ? latestLines(linesInSeason([...stored, ...liveLines], seasonKey), GAMES) : [];
  if (games.length === 0) return null;

  const lines = games.map(({ players }) => players[spot.id]);
  const pointHeight = TALLEST_BAR / Math.max(LEAST_SCALE, ...lines.map((line) => statValue('points', line)));
  return (
    <Section title={t('chart.title')}>
      <Card>
        <View style={styles.line}>
          <Text variant="figure">{formatStat('pointsPerGame', sumLines(lines))}</Text>
          <Text variant="caption" tone="muted">
            {t('chart.average', { count: games.length })}
          </Text>
        </View>
        <View style={styles.bars}>
          {games.map((game, index) => (
            <Bar key={game.gameId} game={game} line={lines[index]} pointHeight={pointHeight} />
          ))}
        </View>
        <View aria-hidden style={styles.legend}>
          {PARTS.map(([part, paint]) => (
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
