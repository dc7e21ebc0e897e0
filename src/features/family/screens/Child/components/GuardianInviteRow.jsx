import { firstNameOf, formatCode, guardianInviteIsOpen } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useInviteGuardian, useRevokeGuardianInvite } from '@features/family/services/familyMutations.js';
import { useGuardianInvite } from '@features/family/services/familyQueries.js';
import { ListRow, OptionsMenu } from '@shared/components';
import { copyText, showError } from '@shared/feedback';
import { useNow } from '@shared/hooks';
import { formatDay } from '@shared/libs/formatTime.js';
import { useServices } from '@shared/libs/services.js';

export function GuardianInviteRow({ child }) {
  const { t } = useTranslation('family');
  const { sharing } = useServices();
  const { data: invite } = useGuardianInvite(child.id);
  const inviteGuardian = useInviteGuardian();
  const revoke = useRevokeGuardianInvite();
  const isOpen = guardianInviteIsOpen(invite, useNow());

  const share = ({ url, code }) =>
    sharing
      .shareText(t('invite.message', { name: firstNameOf(child), url, code: formatCode(code) }))
      .catch(showError);

  if (!isOpen) {
    return (
      <ListRow
        icon="account-plus-outline"
        title={t('invite.open')}
        subtitle={t('invite.hint')}
        disabled={inviteGuardian.isPending}
        onPress={() => inviteGuardian.attempt({ childId: child.id }, share)}
      />
    );
  }
  const options = [
    { label: t('action.share'), icon: 'share-variant-outline', onPress: () => share(invite) },
    { label: t('action.copy'), icon: 'content-copy', onPress: () => copyText(invite.code) },
    {
      label: t('invite.revoke'),
      icon: 'cancel',
      destructive: true,
      onPress: () => revoke.attempt({ childId: child.id }),
    },
  ];
  return (
    <ListRow
      icon="ticket-outline"
      title={formatCode(invite.code)}
      subtitle={t('invite.pending', { day: formatDay(invite.expiresAt) })}
      actions={<OptionsMenu title={t('invite.title')} options={options} />}
    />
  );
}
