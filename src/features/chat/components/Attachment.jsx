import { useNavigation } from '@react-navigation/native';
import { formatSeconds } from '@rinkday/domain';
import { clamp } from 'es-toolkit/math';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, StoredImage, Text, Touchable, VideoPoster } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { formatBytes, mediaKindOf } from '@shared/libs/media.js';
import { ColorScope, radius, space } from '@shared/theme';
import { useShareAttachment } from '../hooks/useShareAttachment.js';

const WIDTH = 232;

function Photo({ attachment: { storageKey, width, height }, localUri }) {
  const { t } = useTranslation('chat');
  // Its place is kept before it loads, so that the thread does not jump.
  const frame = { width: WIDTH, height: WIDTH / clamp(width / height || 1, 0.75, 2) };
  if (localUri) return <Image source={localUri} accessibilityLabel={t('kind.image')} style={frame} />;
  return <StoredImage storageKey={storageKey} label={t('kind.image')} style={frame} />;
}

function Document({ name, facts }) {
  return (
    <View style={styles.document}>
      <View className="bg-wash" style={styles.sheet}>
        <Icon name="file-document-outline" size={26} />
      </View>
      <View style={styles.fill}>
        <Text variant="label" numberOfLines={4}>
          {name}
        </Text>
        <Text variant="small">{facts}</Text>
      </View>
    </View>
  );
}

/** Opens a photo or a video in the viewer, and a document in the share sheet. `stamp` is its time. */
export function Attachment({ attachment, localUri, stamp, ...props }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const share = useShareAttachment();
  const { storageKey, name, mimeType, size, durationSec } = attachment;
  const kind = mediaKindOf(mimeType);
  const facts = joinFacts(
    kind === 'document' ? formatBytes(size) : durationSec > 0 && formatSeconds(durationSec),
    share.isPending ? t('state.loading') : stamp,
  );

  function open() {
    if (!storageKey || share.isPending) return;
    if (kind === 'document') share.mutate(attachment);
    else navigation.navigate('Viewer', { storageKey, name, mimeType });
  }

  return (
    <Touchable
      aria-label={joinFacts(t(`open.${kind}`, { name }), facts)}
      onPress={open}
      style={styles.attachment}
      {...props}
    >
      {kind === 'image' && <Photo attachment={attachment} localUri={localUri} />}
      {kind === 'video' && <VideoPoster durationSec={durationSec} />}
      {kind === 'document' ? (
        <Document name={name} facts={facts} />
      ) : (
        <ColorScope scheme="dark" style={styles.corner}>
          <View className="bg-scrim" style={styles.stamp}>
            <Text variant="small">{stamp}</Text>
          </View>
        </ColorScope>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  attachment: { width: WIDTH, maxWidth: '100%' },
  document: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 10 },
  sheet: { padding: 10, borderRadius: radius.control },
  corner: { position: 'absolute', right: space.sm, bottom: space.sm },
  stamp: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.pill },
});
