import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '@shared/components';
import { size, space } from '@shared/theme';

export function ThreadTitle({ picture, title, subtitle, onPress }) {
  return (
    <Touchable onPress={onPress} style={styles.title}>
      {picture}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" tone="muted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flex: 1, paddingVertical: space.xs },
});
