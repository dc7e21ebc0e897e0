import { clamp } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, Crest, Text } from '@shared/components';
import { formatAs } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { radius, space } from '@shared/theme';
import { widthForNames } from '../utils/widthForNames.js';

const CREST = 28;
const NARROWEST = 164;
// The card's padding, the crest and the wins.
const WIDTH_AROUND_NAME = 80;

/** The width at which a card shows the name of any of the `seeds`, as far as the screen allows. */
export function useSeriesCardWidth(league, seeds) {
  const { width, fontScale } = useWindowDimensions();
  const wanted = WIDTH_AROUND_NAME + fontScale * widthForNames(seeds.map((teamId) => league.teams[teamId]));
  return clamp(wanted, NARROWEST, width - 2 * space.gutter);
}

function statusOf({ ruling, winnerId, nextStart }, season, t) {
  if (ruling) return t(`series.${ruling}`);
  if (winnerId) return t('series.over');
  return nextStart && formatAs('d LLL', nextStart, season.timeZone);
}

export function SeriesCard({ league, season, series, onPress }) {
  const { t } = useTranslation('leagues');
  const { teamAId, teamBId, winsA, winsB, winnerId, isBye, bestOf } = series;
  const status = isBye
    ? t('series.bye')
    : joinFacts(t('series.bestOf', { count: bestOf }), statusOf(series, season, t));
  const sides = [
    [teamAId, winsA],
    [teamBId, winsB],
  ]
    .slice(0, isBye ? 1 : 2)
    .map(([teamId, wins]) => ({
      team: league.teams[teamId],
      name: league.teams[teamId]?.name ?? t('series.undecided'),
      wins: teamBId ? wins : '',
      tone: !teamId || (winnerId && winnerId !== teamId) ? 'muted' : 'ink',
    }));

  return (
    <Card flush accessible role={onPress ? 'button' : 'group'} onPress={onPress} style={styles.card}>
      <Text variant="small" tone={series.ruling === 'pending' ? 'warning' : 'muted'}>
        {status}
      </Text>
      {sides.map(({ team, name, wins, tone }, index) => (
        <View key={index} style={styles.side}>
          {team ? <Crest team={team} size={CREST} /> : <View className="bg-wash" style={styles.noCrest} />}
          <Text variant="label" tone={tone} style={styles.name}>
            {name}
          </Text>
          <Text variant="number" tone={tone}>
            {wins}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md },
  side: { minHeight: 38, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  noCrest: { width: CREST, height: CREST, borderRadius: radius.pill },
  name: { flex: 1, minWidth: 0 },
});
