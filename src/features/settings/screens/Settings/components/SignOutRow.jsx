import { useTranslation } from 'react-i18next';
import { useHasUnsentMessages } from '@features/chat';
import { useHasUnsyncedScoring } from '@features/games';
import { ListRow } from '@shared/components';
import { askToConfirm } from '@shared/feedback';
import { useSession } from '@shared/session';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const { signOut } = useSession();
  const hasScoring = useHasUnsyncedScoring();
  const hasMessages = useHasUnsentMessages();

  async function confirmSignOut() {
    const atStake = hasScoring ? 'scoring' : hasMessages ? 'messages' : 'nothing';
    const question = t(`signOut.${atStake}`, { returnObjects: true });
    if (await askToConfirm({ ...question, destructive: hasScoring || hasMessages })) signOut();
  }

  return <ListRow icon="logout" title={t('auth:signOut')} trailing={null} onPress={confirmSignOut} />;
}
