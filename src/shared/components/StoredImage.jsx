import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useMediaUrl } from '../hooks/index.js';
import { Icon } from './Icon.jsx';

/** A picture from the MediaStore, or a placeholder of the same size when the store cannot serve it. */
export function StoredImage({ storageKey, label, contentFit = 'cover', onLoad, style }) {
  const { data: url, isPending } = useMediaUrl(storageKey);
  return (
    <View accessible role="img" aria-label={label} className="bg-wash" style={[styles.frame, style]}>
      {url ? (
        <Image
          source={url}
          accessibilityLabel=""
          contentFit={contentFit}
          onLoad={onLoad}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={isPending ? 'image-outline' : 'image-off-outline'} size={28} tone="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
