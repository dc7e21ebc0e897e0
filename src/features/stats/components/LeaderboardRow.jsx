import { useNavigation } from '@react-navigation/native';
import { playingPosition } from '@rinkday/domain';
import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoster, useTeam } from '@features/teams';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';
import { StatRow } from './StatTable.jsx';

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
      showsTeam ? team?.abbr : t(`position.${playingPosition(spot)}`),
    );

  return (
    <StatRow
      line={line}
      className={isOurs ? 'bg-accentWash' : undefined}
      onPress={() => navigation.navigate('Player', { teamId, spotId })}
      rank={rank}
      title={name}
      detail={detail}
      {...props}
    />
  );
}, isEqual);
