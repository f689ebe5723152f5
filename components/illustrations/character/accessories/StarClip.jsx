import { G, Path } from 'react-native-svg';

import { ACCENT_COLORS } from '@/components/illustrations/character/accentColors';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PATHS = {
  slide: 'M-13 0h28',
  star: 'M-4-9l3 6 6 1-4.5 4.5 1 6.5-5.5-3-5.5 3 1-6.5-4.5-4.5 6-1z',
};

export function StarClip({ ornamentTransform }) {
  return (
    <G transform={ornamentTransform}>
      <Stroke d={PATHS.slide} color={ACCENT_COLORS.teal} width={5} />
      <Path
        d={PATHS.star}
        fill={ACCENT_COLORS.mint}
        stroke={ACCENT_COLORS.mint}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </G>
  );
}
