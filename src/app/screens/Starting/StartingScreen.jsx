import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, QueryView, ScreenFrame, Wordmark } from '@shared/components';
import { useIsOnline } from '@shared/data';
import { useSession } from '@shared/session';
import { brand } from '@shared/theme';

/** Shown from sign-in until the account has loaded. */
export function StartingScreen() {
  const { t } = useTranslation('auth');
  const { error, retry, signOut } = useSession();
  const isStuck = !useIsOnline() || Boolean(error);
  return (
    <ScreenFrame
      glow={[brand.blue, brand.red]}
      footer={isStuck && <Button kind="quiet" label={t('signOut')} onPress={signOut} />}
    >
      <View style={styles.mark}>
        <Wordmark large />
      </View>
      <QueryView query={{ error, refetch: retry }} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  mark: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
