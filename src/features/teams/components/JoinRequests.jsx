import { useTranslation } from 'react-i18next';
import { Button, IconButton, ListRow, RowGroup, Section } from '@shared/components';
import { useProfile } from '@shared/session';
import { useAnswerJoinRequest } from '../services/teamMutations.js';
import { useJoinRequests } from '../services/teamQueries.js';

function RequestRow({ request: { teamId, userId, askedBy } }) {
  const { t } = useTranslation('teams');
  const { data: joiner } = useProfile(userId);
  const { data: asker } = useProfile(askedBy);
  const { attempt, isPending, pendingInput } = useAnswerJoinRequest();
  if (!joiner) return null;

  const answer = (approve) => () => attempt({ teamId, userId, approve });
  const subtitle =
    asker && askedBy !== userId
      ? t('roster.askedByGuardian', { name: asker.name })
      : t(`position.${joiner.position}`);
  const actions = (
    <>
      <Button compact label={t('roster.approve')} busy={pendingInput?.approve} onPress={answer(true)} />
      <IconButton
        icon="close"
        label={t('roster.decline', { name: joiner.name })}
        disabled={isPending}
        onPress={answer(false)}
      />
    </>
  );
  return <ListRow title={joiner.name} subtitle={subtitle} actions={actions} />;
}

export function JoinRequests({ teamId }) {
  const { t } = useTranslation('teams');
  const { data: requests } = useJoinRequests('teamId', teamId);
  if (!requests?.length) return null;
  return (
    <Section title={t('roster.requests')}>
      <RowGroup>
        {requests.map((request) => (
          <RequestRow key={request.id} request={request} />
        ))}
      </RowGroup>
    </Section>
  );
}
