import { useNavigation } from '@react-navigation/native';
import { clipTeamIds } from '@rinkday/domain';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';

/**
 * Gives `addClip({ minute, playerIds })`, which opens the form filled in. It is null for someone on
 * neither team, and for everyone when the MediaStore takes no video.
 */
export function useAddClip(game) {
  const navigation = useNavigation();
  const { media } = useServices();
  const { access } = useSession();
  if (!game || clipTeamIds(access, game).length === 0 || !media.accepts.kinds.includes('video')) return null;
  return (moment) =>
    navigation.navigate('NewClip', {
      gameId: game.id,
      ...(moment && { minute: moment.minute, playerIds: moment.playerIds.join() }),
    });
}
