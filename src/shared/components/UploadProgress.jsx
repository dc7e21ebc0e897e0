import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, space } from '../theme/index.js';
import { IconButton } from './IconButton.jsx';
import { Text } from './Text.jsx';

/** `progress` runs from 0 to 1. */
export function UploadProgress({ progress, onCancel, style }) {
  const { t } = useTranslation();
  const percent = Math.round(progress * 100);
  return (
    <View style={[styles.line, style]}>
      <View
        accessible
        role="progressbar"
        aria-label={t('state.uploading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="bg-line"
        style={styles.track}
      >
        <View className="bg-accent" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="small" tone="muted">
        {t('state.percent', { percent })}
      </Text>
      <IconButton icon="close" tone="muted" label={t('action.cancelUpload')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  track: { flex: 1, height: 6, flexDirection: 'row', borderRadius: radius.pill, overflow: 'hidden' },
});
