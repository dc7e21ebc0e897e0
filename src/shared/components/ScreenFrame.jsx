import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../data/index.js';
import { brand, size, space } from '../theme/index.js';
import { AfterFirstFrame } from './AfterFirstFrame.jsx';
import { Glow } from './Glow.jsx';
import { Notice } from './Notice.jsx';
import { ScreenHeader, TabHeaderContext } from './ScreenHeader.jsx';

/**
 * What every screen stands in: safe areas, header, offline banner, and a `footer` pinned above the keyboard.
 * `glow` is one or two team colours. `syncsOffline` is for a screen that keeps changes until it can send them.
 */
export function ScreenFrame({ title, actions, glow = [brand.blue], footer, syncsOffline = false, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isInTab = useContext(TabHeaderContext) !== null;

  return (
    <View className="bg-ground" style={[styles.fill, { paddingBottom: isInTab ? 0 : insets.bottom }]}>
      <Glow colors={glow.map((color) => color ?? brand.unknownTeam)} />
      <KeyboardAvoidingView behavior="padding" style={[styles.column, { paddingTop: insets.top }]}>
        <ScreenHeader title={title} actions={actions} />
        {!isOnline && (
          <Notice
            tone="warning"
            icon="cloud-off-outline"
            text={t(syncsOffline ? 'state.offline' : 'state.offlineSaved')}
            style={styles.banner}
          />
        )}
        <View style={styles.fill}>
          <AfterFirstFrame>{children}</AfterFirstFrame>
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: size.content },
  banner: { marginHorizontal: space.gutter, marginBottom: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
});
