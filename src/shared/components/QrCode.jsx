import { StyleSheet, View } from 'react-native';
// Held at 6.3.1: later releases bundle a 600 KB CSS parser for logos.
import QRCode from 'react-native-qrcode-svg';
import { radius } from '../theme/index.js';

/** Black on white in both themes, as scanners expect. */
export function QrCode({ value, label, size = 240, getRef }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <QRCode value={value} size={size} ecl="M" quietZone={size / 9} getRef={getRef} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', borderRadius: radius.dialog, overflow: 'hidden' },
});
