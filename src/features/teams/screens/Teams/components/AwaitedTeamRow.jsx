import { useTranslation } from 'react-i18next';
import { useWithdrawJoinRequest } from '@features/teams/services/teamMutations.js';
import { Crest, IconButton, ListRow } from '@shared/components';
import { showToast } from '@shared/feedback';

/** A team that the user has asked to join. */
export function AwaitedTeamRow({ team }) {
  const { t } = useTranslation('teams');
  const { attempt, isPending } = useWithdrawJoinRequest();
  const withdraw = (
    <IconButton
      icon="close"
      label={t('withdraw', { team: team.name })}
      disabled={isPending}
      onPress={() => attempt({ teamId: team.id }, () => showToast(t('withdrawn')))}
    />
  );
  return (
    <ListRow
      leading={<Crest team={team} size={52} />}
      title={team.name}
      subtitle={t('waiting')}
      actions={withdraw}
    />
  );
}
