import { startTransition, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { afterPaint } from '../libs/afterPaint.js';
import { space } from '../theme/index.js';
import { AfterFirstFrame } from './AfterFirstFrame.jsx';
import { IconButton } from './IconButton.jsx';
import { SheetSlider } from './SheetSlider.jsx';
import { Text } from './Text.jsx';

function Scrim({ ref, title, onClose, children }) {
  const [isHidden, setHidden] = useState(false);
  useImperativeHandle(ref, () => ({
    async close(next) {
      if (isHidden) return;
      setHidden(true);
      await afterPaint();
      startTransition(onClose);
      next?.();
    },
  }));
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      aria-hidden={isHidden}
      className="bg-scrim"
      style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}
    >
      {children}
      {/* Keeps a quick second tap from the buttons that can no longer be seen. */}
      {isHidden && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/**
 * A bottom sheet, open for as long as it is rendered. `header` replaces the drawn title, and `footer` is
 * a line of buttons that stays in view. It is for tapping; for typing, use a Dialog.
 * `ref.close(next)` hides it in the frame that answers the tap; `onClose` and `next` follow.
 */
export function Sheet({ ref, title, header, footer, onClose, children }) {
  const { t } = useTranslation();
  const scrim = useRef(null);
  const close = (next) => scrim.current.close(next);
  useImperativeHandle(ref, () => ({ close }));

  useEffect(() => Keyboard.dismiss(), []);
  // Android asks its newest listener first, so listening anew would take Back from a Dialog on top.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      scrim.current.close();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <Scrim ref={scrim} title={title} onClose={onClose}>
        <AfterFirstFrame>
          <SheetSlider footer={footer} onClose={onClose}>
            <View style={styles.top}>
              <View style={styles.fill}>
                {header ?? (
                  <Text variant="title" role="heading">
                    {title}
                  </Text>
                )}
              </View>
              <IconButton icon="close" tone="muted" label={t('action.close')} onPress={() => close()} />
            </View>
            {children}
          </SheetSlider>
        </AfterFirstFrame>
      </Scrim>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0 },
  top: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
});
