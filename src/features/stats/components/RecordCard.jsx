import { recordColumns } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TeamGradient, Text } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { radius, space } from '@shared/theme';
import { FigureLine } from './FigureLine.jsx';

const TEAM_COLUMNS = ['goalsFor', 'goalsAgainst', 'powerPlayRate', 'penaltyKillRate'];

/** With no `season` it is the all-time record. There is none before the first final score. */
export function RecordCard({ team, season, record }) {
  const { t } = useTranslation('stats');
  if (!record) return null;
  const span = season ? (season.leagueName ?? t('season.allGames')) : t('season.allTime');
  return (
    <TeamGradient color={team.colorPrimary} style={styles.card}>
      <Text variant="overline" className="uppercase">
        {joinFacts(span, t('season.played', { games: record.games }))}
      </Text>
      <View style={styles.figures}>
        <FigureLine variant="figure" columns={recordColumns(record)} line={record} />
        <FigureLine variant="number" columns={TEAM_COLUMNS} line={record} />
      </View>
    </TeamGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.lg, borderRadius: radius.card },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: space.lg,
    rowGap: space.sm,
  },
});
