import { useTranslation } from 'react-i18next';
import { useRosters, useTeams } from '@features/teams';
import { QueryScreen } from '@shared/components';
import { combineQueries } from '@shared/data';
import { useAddClip } from '../../hooks/useAddClip.js';
import { useClipGame } from '../../services/clipQueries.js';
import { ClipForm } from './components/ClipForm.jsx';

export function ClipFormScreen({ route: { params } }) {
  const { t } = useTranslation('clips');
  const gameQuery = useClipGame(params.gameId);
  const teamIds = gameQuery.data?.teamIds ?? [];
  const query = combineQueries([gameQuery, useTeams(teamIds), useRosters(teamIds)]);
  const mayAdd = useAddClip(gameQuery.data) !== null;
  return (
    <QueryScreen title={t('add')} query={query} isAllowed={mayAdd || gameQuery.data === undefined}>
      {([game, teams, rosters]) => (
        <ClipForm
          game={game}
          teams={teams}
          rosters={rosters}
          minute={params.minute}
          playerIds={params.playerIds?.split(',')}
        />
      )}
    </QueryScreen>
  );
}
