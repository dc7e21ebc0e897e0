import { useNavigation } from '@react-navigation/native';
import { chatPersonIds, directThreadId } from '@rinkday/domain';
import { useTranslation } from 'react-i18next';
import { useSession } from '@shared/session';

/** The option to message someone. Null for the user's own family, and for a spot without an account. */
export function useWriteTo(userId, name) {
  const { t } = useTranslation('chat');
  const { uid, access } = useSession();
  const navigation = useNavigation();
  if (!userId || chatPersonIds(uid, access).includes(userId)) return null;
  return {
    label: t('options.writeTo', { name }),
    icon: 'message-outline',
    onPress: () => navigation.navigate('Thread', { threadId: directThreadId(uid, userId) }),
  };
}
