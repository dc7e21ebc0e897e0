import { useNavigation } from '@react-navigation/native';
import { findKey } from 'es-toolkit/object';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../theme/index.js';
import { IconButton } from './IconButton.jsx';
import { Text } from './Text.jsx';

// The longest title that each size can show whole on a small phone.
const LONGEST = { title: 20, heading: 40, label: Infinity };

function Title({ children }) {
  const variant = findKey(LONGEST, (length) => children.length <= length);
  return (
    <Text variant={variant} role="heading" centered numberOfLines={3} maxFontSizeMultiplier={1.3}>
      {children}
    </Text>
  );
}

export function ScreenHeader({ title, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {navigation.canGoBack() && (
          <IconButton icon="chevron-left" label={t('action.back')} onPress={() => navigation.goBack()} />
        )}
      </View>
      <View style={styles.title}>{typeof title === 'string' ? <Title>{title}</Title> : title}</View>
      <View style={styles.side}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
  },
  title: { flex: 1 },
  side: { minWidth: size.target, flexDirection: 'row', alignItems: 'center' },
});
