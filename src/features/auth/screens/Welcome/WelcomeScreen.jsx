import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Notice, ScreenFrame, ScrollBody, Text, Wordmark } from '@shared/components';
import { useDeviceStore } from '@shared/session';
import { brand, space } from '@shared/theme';
import { RinkLines } from './components/RinkLines.jsx';

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const isInvited = useDeviceStore(({ heldPath }) => /(invite|guardian)\//.test(heldPath));
  const footer = (
    <>
      {isInvited && <Notice icon="email-open-outline" text={t('invited')} />}
      <Button label={t('signUp')} onPress={() => navigation.navigate('SignUp')} />
      <Button kind="secondary" label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
    </>
  );
  return (
    <ScreenFrame glow={[brand.blue, brand.red]} footer={footer}>
      <ScrollBody>
        <RinkLines />
        <View style={styles.words}>
          <Wordmark large />
          <Text tone="muted" centered>
            {t('tagline')}
          </Text>
        </View>
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  words: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
