import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useInvitablePlayers } from '@features/transfer/hooks/useInvitablePlayers.js';
import { ListRow, RowGroup } from '@shared/components';

/** Offers an admin to invite the imported players, if any has an address. */
export function InviteRow({ flow: { team, kind } }) {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  const count = useInvitablePlayers(team.id, kind === 'roster').data?.length;
  if (!count) return null;
  return (
    <RowGroup>
      <ListRow
        icon="email-outline"
        title={t('invite.title')}
        subtitle={t('invite.teaser', { count })}
        onPress={() => navigation.navigate('InviteImported', { teamId: team.id })}
      />
    </RowGroup>
  );
}
