import { groupBy } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { Crest, IconButton, ListRow, RowGroup } from '@shared/components';
import { showToast } from '@shared/feedback';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useSession } from '@shared/session';
import { useForChildren } from '../hooks/useForChildren.js';
import { useWithdrawJoinRequest } from '../services/teamMutations.js';
import { useJoinRequests, useTeam } from '../services/teamQueries.js';

function AwaitedTeamRow({ teamId, requests }) {
  const { t } = useTranslation('teams');
  const { data: team } = useTeam(teamId);
  const forChildren = useForChildren();
  const { attempt, isPending } = useWithdrawJoinRequest();
  if (!team) return null;

  const withdraw = (
    <IconButton
      icon="close"
      label={t('withdraw', { team: team.name })}
      disabled={isPending}
      onPress={() => attempt({ teamId }, () => showToast(t('withdrawn')))}
    />
  );
  return (
    <ListRow
      leading={<Crest team={team} size={52} />}
      title={team.name}
      subtitle={joinFacts(t('waiting'), forChildren(requests.map(({ userId }) => userId)))}
      actions={withdraw}
    />
  );
}

/** The teams that the user has asked to join. */
export function AwaitedTeams() {
  const { data: requests } = useJoinRequests('askedBy', useSession().uid);
  if (!requests?.length) return null;
  return (
    <RowGroup>
      {Object.entries(groupBy(requests, ({ teamId }) => teamId)).map(([teamId, ofTeam]) => (
        <AwaitedTeamRow key={teamId} teamId={teamId} requests={ofTeam} />
      ))}
    </RowGroup>
  );
}
