import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { delay } from 'es-toolkit/promise';
import {
  createContext,
  startTransition,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space, useColors } from '../theme/index.js';
import { AfterFirstFrame } from './AfterFirstFrame.jsx';
import { IconButton } from './IconButton.jsx';
import { Text } from './Text.jsx';

const SLIDE = { duration: 180 };

// Only catches taps: the scrim is drawn at once, before the sheet has been measured.
const Backdrop = (props) => (
  <BottomSheetBackdrop
    {...props}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
    opacity={0}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
  />
);
const Background = ({ style }) => <View className="bg-raised" style={[style, styles.background]} />;
const Handle = () => <View style={[styles.handle, { backgroundColor: useColors().outline }]} />;

// The library takes its footer as a component, and a new one at each render would drop a press in progress.
const FooterContext = createContext(null);

function Footer(props) {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetFooter {...props}>
      <View className="bg-raised" style={[styles.footer, { paddingBottom: insets.bottom + space.lg }]}>
        {useContext(FooterContext)}
      </View>
    </BottomSheetFooter>
  );
}

function Scrim({ ref, title, onClose, children }) {
  const [isHidden, setHidden] = useState(false);
  useImperativeHandle(ref, () => ({
    async close(next) {
      if (isHidden) return;
      setHidden(true);
      await delay(0);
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
  const insets = useSafeAreaInsets();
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
          <FooterContext value={footer}>
            <BottomSheet
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              enablePanDownToClose
              animationConfigs={SLIDE}
              topInset={insets.top + space.section}
              backdropComponent={Backdrop}
              backgroundComponent={Background}
              handleComponent={Handle}
              footerComponent={footer ? Footer : undefined}
              onClose={onClose}
            >
              <BottomSheetScrollView>
                <View style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}>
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
                  {footer && <View style={styles.footerRoom} />}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </FooterContext>
        </AfterFirstFrame>
      </Scrim>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0 },
  background: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  handle: { alignSelf: 'center', width: 44, height: 4, marginVertical: space.sm, borderRadius: radius.pill },
  content: { gap: space.md, paddingHorizontal: space.gutter },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.sm },
  footerRoom: { height: size.button },
  top: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
});
