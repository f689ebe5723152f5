import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { CARD_RADIUS } from '@/constants/theme';
import { useThemeColors } from '@/hooks/useThemeColors';
import { mergeClassNames } from '@/lib/classNames';

/** A card that fades diagonally through the surfaces of `hues`. */
export function GradientCard({ hues, className, ...props }) {
  const colors = useThemeColors();
  return (
    <LinearGradient
      colors={hues.map((hue) => colors[`${hue}-surface`])}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ borderRadius: CARD_RADIUS, overflow: 'hidden' }}
    >
      <View className={mergeClassNames('p-4', className)} {...props} />
    </LinearGradient>
  );
}
