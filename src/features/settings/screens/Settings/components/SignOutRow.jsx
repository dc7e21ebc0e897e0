import { useTranslation } from 'react-i18next';
import { ListRow } from '@shared/components';
import { askToConfirm } from '@shared/feedback';
import { useSession } from '@shared/session';

export function SignOutRow() {
  const { t } = useTranslation('settings');
  const { signOut } = useSession();

  async function confirmSignOut() {
    const question = t('signOut.plain', { returnObjects: true });
    if (await askToConfirm(question)) signOut();
  }

  return <ListRow icon="logout" title={t('auth:signOut')} trailing={null} onPress={confirmSignOut} />;
}
