import { formatCode } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { showError, showToast } from '@shared/feedback';
import { useServices } from '@shared/libs/services.js';

/** The last step of inviting: the server has mailed an e-mail invite, and any other goes to the share sheet. */
export function useHandOverInvite(team) {
  const { t } = useTranslation('teams');
  const { sharing } = useServices();
  return ({ channel, target, url, code }) => {
    if (channel === 'email') return showToast(t('invite.sent', { target }));
    return sharing
      .shareText(t('invite.message', { team: team.name, url, code: formatCode(code) }))
      .catch(showError);
  };
}
