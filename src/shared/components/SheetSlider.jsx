import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetFooter,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSteadyCallback } from '../hooks/index.js';
import { radius, size, space, useColors } from '../theme/index.js';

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

// The content and footer go past the library, whose gestures and animations a tap then need not set up again.
const PartsContext = createContext(null);

function Content() {
  const insets = useSafeAreaInsets();
  const { children, footer } = useContext(PartsContext);
  return (
    <View style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}>
      {children}
      {footer && <View style={styles.footerRoom} />}
    </View>
  );
}

function Footer(props) {
  const insets = useSafeAreaInsets();
  return (
    <BottomSheetFooter {...props}>
      <View className="bg-raised" style={[styles.footer, { paddingBottom: insets.bottom + space.lg }]}>
        <PartsContext.Consumer>{({ footer }) => footer}</PartsContext.Consumer>
      </View>
    </BottomSheetFooter>
  );
}

const Slider = memo(function Slider({ hasFooter, onClose }) {
  const insets = useSafeAreaInsets();
  return (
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
      footerComponent={hasFooter ? Footer : undefined}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <Content />
      </BottomSheetScrollView>
    </BottomSheet>
  );
});

/** The surface of a Sheet, which slides in, scrolls and can be swiped away. */
export function SheetSlider({ footer, onClose, children }) {
  return (
    <PartsContext value={{ children, footer }}>
      <Slider hasFooter={Boolean(footer)} onClose={useSteadyCallback(onClose)} />
    </PartsContext>
  );
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  handle: { alignSelf: 'center', width: 44, height: 4, marginVertical: space.sm, borderRadius: radius.pill },
  content: { gap: space.md, paddingHorizontal: space.gutter },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.sm },
  footerRoom: { height: size.button },
});
