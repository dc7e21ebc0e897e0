import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const CLOSEST = 5;
const DOUBLE_TAP_ZOOM = 2.5;

/** Pinch or double-tap to zoom, and drag to look around. */
export function Zoomable({ children }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  // From -1 to 1, edge to edge, so that zooming out brings the picture back to the middle.
  const across = useSharedValue(0);
  const down = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, CLOSEST));
  });
  const drag = Gesture.Pan().onChange(({ changeX, changeY }) => {
    const overhang = (scale.get() - 1) / 2;
    if (overhang === 0) return;
    across.set(clamp(across.get() + changeX / (width * overhang), -1, 1));
    down.set(clamp(down.get() + changeY / (height * overhang), -1, 1));
  });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_ZOOM));
    });

  const zoom = useAnimatedStyle(() => {
    const overhang = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: across.get() * width * overhang },
        { translateY: down.get() * height * overhang },
        { scale: scale.get() },
      ],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
      <View collapsable={false} style={styles.window}>
        <Animated.View style={[StyleSheet.absoluteFill, zoom]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
});
