import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';

const STRIPE_SPACING = 8;

/**
 * Fills its parent with diagonal stripes. `height` is the parent's. The width stretches to a whole
 * `stripeCount`, so that the stripes of adjacent parents join.
 */
export function Hatching({ stripeCount, height, opacity = 1 }) {
  const colors = useThemeColors();
  const lineCount = stripeCount + Math.ceil(height / STRIPE_SPACING) + 1;
  const lines = Array.from(
    { length: lineCount },
    (_, index) => `M${index * STRIPE_SPACING} 0l${-height} ${height}`,
  );

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${stripeCount * STRIPE_SPACING} ${height}`}
        preserveAspectRatio="none"
      >
        <Path d={lines.join('')} stroke={colors.purple} strokeWidth={1.6} strokeOpacity={opacity} />
      </Svg>
    </View>
  );
}
