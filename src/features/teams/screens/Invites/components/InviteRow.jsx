import { formatCode, inviteHasExpired } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useHandOverInvite } from '@features/teams/hooks/useHandOverInvite.js';
import { useResendInvite, useRevokeInvite } from '@features/teams/services/teamMutations.js';
import { ListRow, OptionsMenu, Tag } from '@shared/components';
import { copyText, showToast } from '@shared/feedback';
import { useNow } from '@shared/hooks';
import { formatDay } from '@shared/libs/formatTime.js';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { useServices } from '@shared/libs/services.js';

const CHANNEL_ICONS = { email: 'email-outline', sms: 'message-text-outline', whatsapp: 'whatsapp' };

export function InviteRow({ team, invite, spot }) {
  const { t } = useTranslation('teams');
  const { newId } = useServices();
  const handOver = useHandOverInvite(team);
  const resend = useResendInvite();
  const revoke = useRevokeInvite();
  const { id: inviteId, channel, target, code, role, expiresAt } = invite;
  const hasExpired = inviteHasExpired(invite, useNow());

  const options = [
    !hasExpired && { label: t('invite.copyCode'), icon: 'content-copy', onPress: () => copyText(code) },
    {
      label: t('invite.resend'),
      icon: 'send-outline',
      onPress: () => resend.attempt({ inviteId, sendId: newId() }, handOver),
    },
    {
      label: t('invite.revoke'),
      icon: 'cancel',
      destructive: true,
      onPress: () => revoke.attempt({ inviteId }, () => showToast(t('invite.revoked'))),
    },
  ];
  return (
    <ListRow
      icon={CHANNEL_ICONS[channel]}
      title={target}
      subtitle={joinFacts(
        spot ? t('invite.claims', { name: spot.name }) : t(`role.${role ?? 'player'}`),
        formatCode(code),
        !hasExpired && t('invite.until', { day: formatDay(expiresAt) }),
      )}
      trailing={hasExpired && <Tag tone="warning" label={t('invite.expired')} />}
      actions={<OptionsMenu title={target} label={t('invite.options', { target })} options={options} />}
    />
  );
}
