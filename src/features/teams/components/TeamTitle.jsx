import { StyleSheet, View } from 'react-native';
import { Crest, Text } from '@shared/components';

export function TeamTitle({ team }) {
  return (
    <View style={styles.title}>
      <Crest team={team} size={34} />
      <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
        {team.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
  name: { flexShrink: 1 },
});
