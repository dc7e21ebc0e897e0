import { useNavigation } from '@react-navigation/native';
import { isGoalie } from '@rinkday/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRoster, useTeam } from '@features/teams';
import { Text } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';
import { StatRow, StatSubject } from './StatTable.jsx';

export const positionOf = (spot) => (isGoalie(spot) ? 'G' : spot.position);

/** It looks up its own name, so that a league's board reads the rosters of the rows in view and no others. */
export const LeaderboardRow = memo(function LeaderboardRow({ row, showsTeam, ...props }) {
  const { id: spotId, teamId, rank, line } = row;
  const { t } = useTranslation('stats');
  const navigation = useNavigation();
  const spot = useRoster(teamId).data?.byId[spotId];
  const team = useTeam(showsTeam ? teamId : null).data;
  const isOurs = useSession().access.spotIds.includes(spotId);
  const name = spot?.name ?? '…';
  const detail =
    spot &&
    joinFacts(
      spot.jersey !== null && t('table.jersey', { jersey: spot.jersey }),
      showsTeam ? team?.abbr : t(`position.${positionOf(spot)}`),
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
