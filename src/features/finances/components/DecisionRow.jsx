import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow, ListRow } from '@shared/components';
import { space } from '@shared/theme';

/** Something that a treasurer settles with one tap. `accept` and `reject` are Buttons' props. */
export function DecisionRow({ accept, reject, ...row }) {
  return (
    <>
      <ListRow {...row} />
      <View style={styles.buttons}>
        <ButtonRow>
          <Button compact {...accept} />
          <Button compact kind="secondary" {...reject} />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
