import { useNavigation } from '@react-navigation/native';
import { mayChangeClip } from '@rinkday/domain';
import { noop } from 'es-toolkit/function';
import { useTranslation } from 'react-i18next';
import { useReportOption } from '@features/chat';
import { useRemoveClip } from '@features/clips/services/clipMutations.js';
import { OptionsMenu } from '@shared/components';
import { askToConfirm } from '@shared/feedback';
import { useServices } from '@shared/libs/services.js';
import { useSession } from '@shared/session';

export function ClipMenu({ clip }) {
  const { t } = useTranslation('clips');
  const navigation = useNavigation();
  const { media } = useServices();
  const { uid, access } = useSession();
  const removal = useRemoveClip();
  const reportOption = useReportOption({ clipId: clip.id }, clip.teamId);

  async function remove() {
    const isSure = await askToConfirm({
      title: t('reel.deleteTitle'),
      text: t('reel.deleteText'),
      confirmLabel: t('action.delete'),
      destructive: true,
    });
    const removeOwnFile = () => clip.uploaderId === uid && media.remove(clip.storageKey).catch(noop);
    if (isSure) removal.attempt({ clipId: clip.id }, removeOwnFile);
  }

  const mayChange = mayChangeClip(uid, access, clip);
  const options = [
    {
      label: t('reel.openGame'),
      icon: 'scoreboard-outline',
      onPress: () => navigation.navigate('Match', { gameId: clip.gameId }, { pop: true }),
    },
    mayChange && {
      label: t('edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('EditClip', { clipId: clip.id }),
    },
    clip.uploaderId !== uid && reportOption,
    mayChange && {
      label: t('reel.delete'),
      icon: 'trash-can-outline',
      destructive: true,
      onPress: remove,
    },
  ];
  return <OptionsMenu title={t('title')} options={options} />;
}
