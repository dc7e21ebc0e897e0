import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, Text, UploadProgress } from '@shared/components';
import { space } from '@shared/theme';
import { useOutbox } from '../hooks/useOutbox.js';

/** Beneath a message of the outbox: its upload's progress, or that it was not sent and what can be done. */
export function SendStatus({ entry: { id, status, progress, failure } }) {
  const { t } = useTranslation('chat');
  const outbox = useOutbox();
  const discard = () => outbox.discard(id);

  if (progress !== null)
    return <UploadProgress progress={progress} onCancel={discard} style={styles.upload} />;
  if (status !== 'unsent') return null;
  return (
    <View style={styles.unsent}>
      <View style={styles.line}>
        <Icon name="alert-circle-outline" size={18} tone="danger" />
        <Text variant="label" tone="danger" role="alert">
          {t('send.unsent')}
        </Text>
        <Button compact kind="quiet" label={t('send.discard')} onPress={discard} />
        <Button compact kind="secondary" label={t('send.retry')} onPress={() => outbox.retry(id)} />
      </View>
      {failure && (
        <Text variant="small" tone="danger">
          {failure}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  upload: { alignSelf: 'flex-end', width: 232 },
  unsent: { alignItems: 'flex-end', gap: space.xs, paddingVertical: space.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
  },
});
