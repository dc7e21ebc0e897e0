import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountBadge, Icon, Text, Touchable } from '@shared/components';
import { space } from '@shared/theme';
import { tabs } from './routes.js';

const useNoBadge = () => 0;

const BarTab = memo(function BarTab({ tab: { name, icon, useBadge = useNoBadge }, selected, navigation }) {
  const { t } = useTranslation('app');
  const tone = selected ? 'ink' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}
    >
      <Icon name={icon} size={26} tone={tone} />
      <Text
        variant={selected ? 'overline' : 'small'}
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {t(`tab.${name}`)}
      </Text>
      <CountBadge count={useBadge()} style={styles.badge} />
    </Touchable>
  );
});

export function BottomBar({ state, navigation, insets }) {
  return (
    <View
      role="tablist"
      className="border-line bg-ground"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {tabs.map((tab, index) => (
        <BarTab key={tab.name} tab={tab} selected={state.index === index} navigation={navigation} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 10 },
  badge: { position: 'absolute', top: space.xs, left: '56%' },
});
