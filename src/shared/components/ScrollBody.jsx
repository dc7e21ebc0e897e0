import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../theme/index.js';

/** A screen's scrolling content, inside the gutters and evenly spaced. */
export function ScrollBody(props) {
  return <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content} {...props} />;
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: space.gutter,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    paddingBottom: space.section,
  },
});
