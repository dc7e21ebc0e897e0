import { StyleSheet, View } from 'react-native';
import { Crest, Text } from '@shared/components';

const FITS_ONE_LINE = 16;

export function TeamTitle({ team }) {
  return (
    <View style={styles.title}>
      <Crest team={team} size={34} />
      <Text
        variant={team.name.length > FITS_ONE_LINE ? 'strong' : 'title'}
        role="heading"
        maxFontSizeMultiplier={1.15}
        style={styles.name}
      >
        {team.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
  name: { flexShrink: 1 },
});
