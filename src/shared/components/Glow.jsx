import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useScheme } from '../theme/index.js';

const STRENGTH = { dark: 0.32, light: 0.17 };

/** Rink lights: a wash from the top left corner, and with a second colour, one from the top right. */
export const Glow = memo(function Glow({ left, right }) {
  const colors = right ? [left, right] : [left];
  const id = useId().replace(/\W/g, '');
  const strength = STRENGTH[useScheme()];
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%">
        <Defs>
          {colors.map((color, side) => (
            <RadialGradient key={side} id={`${id}-${side}`} cx={side} cy={0} fx={side} fy={0} r={0.95}>
              <Stop offset={0} stopColor={color} stopOpacity={strength} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {colors.map((_, side) => (
          <Rect key={side} width="100%" height="100%" fill={`url(#${id}-${side})`} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 320, pointerEvents: 'none' },
});
