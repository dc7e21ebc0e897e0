import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../data/index.js';
import { brand, size, space } from '../theme/index.js';
import { AfterFirstFrame, useIsPastFirstFrame } from './AfterFirstFrame.jsx';
import { Glow } from './Glow.jsx';
import { Notice } from './Notice.jsx';
import { ScreenHeader } from './ScreenHeader.jsx';

/** True inside the tabs, which have their header and bottom bar in common. */
export const InTabContext = createContext(false);

/**
 * What every screen stands in: safe areas, header, offline banner, and a `footer` pinned above the keyboard.
 * `glow` is one or two team colours. `syncsOffline` is for a screen that keeps changes until it can send them.
 * A tab has no `title` or `actions` of its own.
 */
export function ScreenFrame({ title, actions, glow = [brand.blue], footer, syncsOffline = false, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isDue = useIsPastFirstFrame();
  const isInTab = useContext(InTabContext);
  const [left, right] = glow.map((color) => color ?? brand.unknownTeam);
  const paddingTop = insets.top + (isInTab ? size.header : 0);

  return (
    <View className="bg-ground" style={[styles.frame, { paddingBottom: isInTab ? 0 : insets.bottom }]}>
      <Glow left={left} right={right} />
      <KeyboardAvoidingView behavior="padding" style={[styles.column, { paddingTop }]}>
        {!isInTab && <ScreenHeader title={title} actions={isDue && actions} />}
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
        {isDue && footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  // Stops a tab's change of pointer events from restyling all that it holds.
  frame: { flex: 1, pointerEvents: 'auto' },
  fill: { flex: 1 },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: size.content },
  banner: { marginHorizontal: space.gutter, marginBottom: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
});
