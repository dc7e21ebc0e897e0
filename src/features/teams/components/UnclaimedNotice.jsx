import { useNavigation } from '@react-navigation/native';
import { inviteHasExpired } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '@shared/components';
import { useNow } from '@shared/hooks';
import { useInvites } from '../services/teamQueries.js';

/** Tells an admin whether a player with no account has been invited. */
export function UnclaimedNotice({ spot: { id: spotId, teamId } }) {
  const { t } = useTranslation('teams');
  const navigation = useNavigation();
  const now = useNow();
  const invite = useInvites(teamId).data?.find(
    (sent) => sent.spotId === spotId && !inviteHasExpired(sent, now),
  );
  return invite ? (
    <Notice
      icon="email-outline"
      text={t('spot.invited', { target: invite.target })}
      action={{ label: t('spot.seeInvites'), onPress: () => navigation.navigate('Invites', { teamId }) }}
    />
  ) : (
    <Notice
      icon="account-outline"
      text={t('spot.unclaimed')}
      action={{
        label: t('roster.invite'),
        onPress: () => navigation.navigate('NewInvite', { teamId, spotId }),
      }}
    />
  );
}
