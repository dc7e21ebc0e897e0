import { useNavigation } from '@react-navigation/native';
import { directThreadId } from '@rinkday/domain';
import { useSession } from '@shared/session';

/** Gives `openDirect(userId)`, which shows the user's thread with that person. */
export function useOpenDirect() {
  const navigation = useNavigation();
  const { uid } = useSession();
  return (userId) => navigation.navigate('Thread', { threadId: directThreadId(uid, userId) });
}
