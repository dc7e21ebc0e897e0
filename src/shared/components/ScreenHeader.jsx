import { useNavigation } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../theme/index.js';
import { IconButton } from './IconButton.jsx';
import { Text } from './Text.jsx';

/** Inside the tabs: the buttons that every tab's header ends with. Elsewhere null. */
export const TabHeaderContext = createContext(null);

const FITS_ONE_LINE = 22;

function Title({ isInTab, children }) {
  const variant = children.length > FITS_ONE_LINE ? 'heading' : 'title';
  return (
    <Text
      variant={isInTab ? 'display' : variant}
      role="heading"
      centered={!isInTab}
      numberOfLines={isInTab ? 1 : 2}
      maxFontSizeMultiplier={1.3}
    >
      {children}
    </Text>
  );
}

export function ScreenHeader({ title, actions }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tabActions = useContext(TabHeaderContext);
  const heading = typeof title === 'string' ? <Title isInTab={Boolean(tabActions)}>{title}</Title> : title;

  return (
    <View style={[styles.header, tabActions && styles.inTab]}>
      {!tabActions && (
        <View style={styles.side}>
          {navigation.canGoBack() && (
            <IconButton icon="chevron-left" label={t('action.back')} onPress={() => navigation.goBack()} />
          )}
        </View>
      )}
      <View style={styles.title}>{heading}</View>
      <View style={styles.side}>
        {actions}
        {tabActions}
      </View>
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
  inTab: { paddingHorizontal: space.gutter },
  title: { flex: 1 },
  side: { minWidth: size.target, flexDirection: 'row', alignItems: 'center' },
});
