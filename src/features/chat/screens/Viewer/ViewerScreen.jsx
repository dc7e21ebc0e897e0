import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BlankSlate, IconButton, Missing, ScreenFrame, StoredImage, StoredVideo } from '@shared/components';
import { useMediaUrl } from '@shared/hooks';
import { mediaKindOf } from '@shared/libs/media.js';
import { useShareAttachment } from '../../hooks/useShareAttachment.js';
import { Zoomable } from './components/Zoomable.jsx';

function Photo({ storageKey }) {
  const { t } = useTranslation('chat');
  const { data: url, isPending, isError } = useMediaUrl(storageKey);
  if (!url && !isPending) {
    return (
      <BlankSlate
        icon="image-off-outline"
        title={t('noPhoto')}
        text={t(isError ? 'state.notSavedText' : 'refusal.fileMissing')}
      />
    );
  }
  return (
    <Zoomable>
      <StoredImage
        storageKey={storageKey}
        label={t('kind.image')}
        contentFit="contain"
        style={styles.photo}
      />
    </Zoomable>
  );
}

/** A photo or a video on the whole screen. */
export function ViewerScreen({ route: { params = {} } }) {
  const { t } = useTranslation('chat');
  const share = useShareAttachment();
  const { storageKey, name, mimeType } = params;
  const kind = mediaKindOf(mimeType);

  if (!storageKey || !name || kind === 'document') {
    return (
      <ScreenFrame title={t('title')}>
        <Missing />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      title={t(`kind.${kind}`)}
      glow={[]}
      actions={
        <IconButton
          icon="export-variant"
          label={t('action.share')}
          disabled={share.isPending}
          onPress={() => share.mutate(params)}
        />
      }
    >
      {kind === 'video' ? (
        <StoredVideo storageKey={storageKey} />
      ) : (
        <Photo key={storageKey} storageKey={storageKey} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1 },
});
