import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ProfileSwitcher } from '@features/family';
import { NotificationBell } from '@features/notifications';
import { Text, Wordmark } from '@shared/components';
import { size, space } from '@shared/theme';

const buttons = (
  <>
    <NotificationBell />
    <ProfileSwitcher />
  </>
);

/** One header for all the tabs, so that a change of tab draws only its title. It lies over the tab's glow. */
export function TabHeader({ tab }) {
  const { t } = useTranslation('app');
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { top }]}>
      <View style={styles.title}>
        {tab === 'Home' ? (
          <Wordmark />
        ) : (
          <Text variant="display" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {t(`tab.${tab}`)}
          </Text>
        )}
      </View>
      {buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    zIndex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.content,
    height: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.gutter,
  },
  title: { flex: 1, marginRight: space.xs },
});
