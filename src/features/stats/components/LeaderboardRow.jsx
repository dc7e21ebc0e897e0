import { useNavigation } from '@react-navigation/native';
import { isGoalie } from '@rinkday/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';
import { StatRow, StatSubject } from './StatTable.jsx';

export const positionOf = (spot) => (isGoalie(spot) ? 'G' : spot.position);

/** `team` is given on a league's board. */
export const LeaderboardRow = memo(function LeaderboardRow({ row, spot, team, ...props }) {
  const { id: spotId, teamId, rank, line } = row;
  const { t } = useTranslation('stats');
  const navigation = useNavigation();
  const isOurs = useSession().access.spotIds.includes(spotId);
  const name = spot?.name ?? '…';
  const detail =
    spot &&
    joinFacts(
      spot.jersey !== null && t('table.jersey', { jersey: spot.jersey }),
      team ? team.abbr : t(`position.${positionOf(spot)}`),
    );

  return (
    <StatRow
      label={[rank && t('table.rank', { rank }), name, team?.name].filter(Boolean).join(', ')}
      line={line}
      className={isOurs ? 'bg-accentWash' : undefined}
      onPress={() => navigation.navigate('Player', { teamId, spotId })}
      {...props}
    >
      <Text variant="small" tone="muted" maxFontSizeMultiplier={1.2} style={styles.rank}>
        {rank ?? '–'}
      </Text>
      <StatSubject title={name} detail={detail} />
    </StatRow>
  );
});

const styles = StyleSheet.create({
  rank: { minWidth: 18 },
});
