import { StyleSheet, View } from 'react-native';
import { radius } from '../theme/index.js';
import { Text } from './Text.jsx';

const HIGHEST = 9;

export function CountBadge({ count, style }) {
  if (!count) return null;
  return (
    <View className="bg-danger" style={[styles.badge, style]}>
      <Text variant="overline" tone="onSelected" maxFontSizeMultiplier={1.2}>
        {count > HIGHEST ? `${HIGHEST}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
