import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Text } from '@shared/components';
import { joinFacts } from '@shared/libs/joinFacts.js';
import { space } from '@shared/theme';

/** The top of a screen about a person, apart from any team. */
export function PersonHero({ name, position, hand, detail }) {
  const { t } = useTranslation('family');
  return (
    <View style={styles.hero}>
      <Avatar name={name} size={88} />
      <Text variant="display" role="heading" centered style={styles.name}>
        {name}
      </Text>
      <Text tone="muted" centered>
        {joinFacts(t(`position.${position}`), t(`shoots.${hand}`))}
      </Text>
      {detail && (
        <Text variant="caption" tone="muted" centered>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.xs },
  name: { maxWidth: '100%' },
});
