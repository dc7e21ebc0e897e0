import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';
import { brand, useColors } from '@shared/theme';

/** One end of a rink, from above. */
export function RinkLines() {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.picture}>
      <Svg viewBox="0 0 320 270" style={StyleSheet.absoluteFill} width="100%" height="100%">
        <Path
          d="M6 270V96A90 90 0 0 1 96 6H224A90 90 0 0 1 314 96V270"
          fill={colors.card}
          stroke={colors.outline}
          strokeWidth={2}
        />
        <Path d="M138 48A22 22 0 0 0 182 48Z" fill={brand.blue} fillOpacity={0.45} />
        <G stroke={brand.red} strokeWidth={1.5} fill="none">
          <Line x1={21} y1={48} x2={299} y2={48} />
          <Path d="M148 48V40Q148 35 153 35H167Q172 35 172 40V48" />
          {[80, 240].map((x) => (
            <G key={x}>
              <Circle cx={x} cy={122} r={50} />
              <Circle cx={x} cy={122} r={3.5} fill={brand.red} />
            </G>
          ))}
        </G>
        <Line x1={7} y1={246} x2={313} y2={246} stroke={brand.blue} strokeWidth={7} />
        <Path
          d="M70 222L226 160L170 72"
          fill="none"
          stroke={colors.ink}
          strokeWidth={2.5}
          strokeDasharray="1 9"
          strokeLinecap="round"
        />
        <Circle cx={163} cy={60} r={7} fill={colors.ink} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 160, maxHeight: 320 },
});
