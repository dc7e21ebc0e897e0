import { coachedTeamIds, isExternal, spotIsGranted } from '@rinkday/domain';
import { uniqBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { useRosters } from '@features/teams';
import {
  Avatar,
  BlankSlate,
  LongList,
  QueryScreen,
  QueryView,
  ScreenFrame,
  SwitchRow,
  Text,
} from '@shared/components';
import { useProfile, useSession } from '@shared/session';
import { useSetScorekeeper } from '../../services/gameMutations.js';
import { useGame } from '../../services/gameQueries.js';

/** The members who cannot score already. For a child, it is the guardians. */
function candidatesOn(rosters) {
  const spots = rosters.flatMap((roster) => roster.active).filter((spot) => spot.userId && !isExternal(spot));
  const coachIds = spots.filter((spot) => spotIsGranted(spot, 'scoreGames')).map(({ userId }) => userId);
  const people = [
    ...spots.filter(({ guardianIds }) => guardianIds.length === 0).map((spot) => ({ id: spot.userId, spot })),
    ...spots.flatMap((child) => child.guardianIds.map((id) => ({ id, child }))),
  ];
  return uniqBy(people, ({ id }) => id).filter(({ id }) => !coachIds.includes(id));
}

function CandidateRow({ game, candidate: { id, spot, child } }) {
  const { t } = useTranslation('games');
  const setScorekeeper = useSetScorekeeper();
  const { data: profile } = useProfile(child && id);
  const name = spot?.name ?? profile?.name ?? t('scorekeepers.guardian');
  const pending = setScorekeeper.pendingInput;
  return (
    <SwitchRow
      title={name}
      subtitle={child && t('scorekeepers.guardianOf', { name: child.name })}
      leading={<Avatar name={name} jersey={spot?.jersey} />}
      value={pending?.userId === id ? pending.keepsScore : game.scorekeeperIds.includes(id)}
      onChange={(keepsScore) => setScorekeeper.attempt({ gameId: game.id, userId: id, keepsScore })}
    />
  );
}

function Candidates({ game, teamIds }) {
  const { t } = useTranslation('games');
  const rosters = useRosters(teamIds);
  const empty = (
    <BlankSlate
      icon="account-edit-outline"
      title={t('scorekeepers.emptyTitle')}
      text={t('scorekeepers.emptyText')}
    />
  );
  return (
    <ScreenFrame title={t('scorekeepers.title')}>
      <QueryView query={{ ...rosters, data: rosters.data && candidatesOn(rosters.data) }} empty={empty}>
        {(candidates) => (
          <LongList
            data={candidates}
            header={<Text tone="muted">{t('scorekeepers.text')}</Text>}
            renderRow={(candidate) => <CandidateRow game={game} candidate={candidate} />}
          />
        )}
      </QueryView>
    </ScreenFrame>
  );
}

export function ScorekeepersScreen({ route }) {
  const { t } = useTranslation('games');
  const { access } = useSession();
  const query = useGame(route.params.gameId);
  const teamIds = query.data && coachedTeamIds(access, query.data);
  return (
    <QueryScreen title={t('scorekeepers.title')} query={query} isAllowed={teamIds?.length !== 0}>
      {(game) => <Candidates game={game} teamIds={teamIds} />}
    </QueryScreen>
  );
}
