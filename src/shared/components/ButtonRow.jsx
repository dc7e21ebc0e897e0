import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/index.js';

/** Buttons or tiles that share a line, and wrap when they no longer fit. */
export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
});
