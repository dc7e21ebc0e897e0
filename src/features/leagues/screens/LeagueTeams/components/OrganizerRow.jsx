import { useLinkTo, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRemoveOrganizer } from '@features/leagues/services/leagueMutations.js';
import { useOrganizes } from '@features/leagues/services/leagueQueries.js';
import { Avatar, IconButton, ListRow } from '@shared/components';
import { askToConfirm } from '@shared/feedback';
import { useProfile, useSession } from '@shared/session';

export function OrganizerRow({ league, userId }) {
  const { t } = useTranslation('leagues');
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const isSelf = useSession().uid === userId;
  const name = useProfile(userId).data?.name ?? t('organizer');
  const canRemove = useOrganizes(league.id);
  const { attempt } = useRemoveOrganizer();
  const label = isSelf ? t('members.stepDown') : t('members.removeOrganizer', { name });

  async function remove() {
    const text = t(
      league.organizerIds.length > 1 ? 'members.removeOrganizerText' : 'members.lastOrganizerText',
    );
    const question = { title: label, text, destructive: true };
    if (await askToConfirm({ ...question, confirmLabel: isSelf ? label : t('action.remove') }))
      attempt({ leagueId: league.id, userId }, () => isSelf && linkTo('/leagues'));
  }

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={isSelf && t('person.you')}
      actions={
        canRemove && <IconButton icon="account-remove-outline" tone="muted" label={label} onPress={remove} />
      }
      onPress={() => navigation.navigate('Person', { userId })}
    />
  );
}
