import { StyleSheet, View } from 'react-native';
import { Text } from '@shared/components';
import { space } from '@shared/theme';

export function StepIntro({ title, text }) {
  return (
    <View style={styles.intro}>
      <Text variant="display" role="heading">
        {title}
      </Text>
      {Boolean(text) && <Text tone="muted">{text}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.sm },
});
