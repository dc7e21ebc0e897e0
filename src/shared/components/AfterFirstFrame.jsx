import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

export const useIsPastFirstFrame = () => useDeferredValue(true, false);

/** Lets what surrounds it answer the tap first, and draws its children straight after. */
export function AfterFirstFrame({ children }) {
  const { t } = useTranslation();
  const isDue = useIsPastFirstFrame();
  return isDue ? children : <View role="progressbar" aria-label={t('state.loading')} style={styles.gap} />;
}

const styles = StyleSheet.create({
  gap: { flex: 1 },
});
