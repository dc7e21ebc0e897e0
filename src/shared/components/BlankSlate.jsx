import { StyleSheet, View } from 'react-native';
import { radius, space } from '../theme/index.js';
import { Button } from './Button.jsx';
import { Icon } from './Icon.jsx';
import { Text } from './Text.jsx';

/** Stands in for content that is not there, and says what to do next. The actions are Buttons' props. */
export function BlankSlate({ icon, title, text, action, secondAction }) {
  return (
    <View style={styles.slate}>
      <View className="bg-wash" style={styles.disc}>
        <Icon name={icon} size={34} />
      </View>
      <Text variant="heading" role="heading" centered>
        {title}
      </Text>
      {Boolean(text) && (
        <Text tone="muted" centered>
          {text}
        </Text>
      )}
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondAction && <Button kind="secondary" {...secondAction} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slate: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.section,
  },
  disc: {
    width: 72,
    height: 72,
    marginBottom: space.sm,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { minWidth: 240, gap: space.sm, marginTop: space.md },
});
