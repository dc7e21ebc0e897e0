import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from './Text.jsx';

export function Wordmark({ large = false }) {
  const { t } = useTranslation();
  return (
    <Text variant={large ? 'banner' : 'wordmark'} role="heading" className="uppercase" style={styles.mark}>
      {t('appName')}
    </Text>
  );
}

const styles = StyleSheet.create({
  // The last italic letter leans out of its box.
  mark: { paddingRight: 6 },
});
