import { G, Path } from 'react-native-svg';

import { ACCENT_COLOURS } from '@/components/illustrations/character/accentColours';
import { Stroke } from '@/components/illustrations/character/Primitives';

const PATHS = {
  slide: 'M-13 0h28',
  star: 'M-4-9l3 6 6 1-4.5 4.5 1 6.5-5.5-3-5.5 3 1-6.5-4.5-4.5 6-1z',
};

export function StarClip({ ornamentTransform }) {
  return (
    <G transform={ornamentTransform}>
      <Stroke d={PATHS.slide} colour={ACCENT_COLOURS.teal} width={5} />
      <Path
        d={PATHS.star}
        fill={ACCENT_COLOURS.mint}
        stroke={ACCENT_COLOURS.mint}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </G>
  );
}
