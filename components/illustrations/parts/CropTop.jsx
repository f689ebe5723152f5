import { G, Path, Rect } from 'react-native-svg';

import { AMBER, PURPLE, WHITE } from '@/components/illustrations/palette';
import { Heart } from '@/components/illustrations/parts/Heart';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** Crop top, 56 × 48 units, centred on the origin. */
export function CropTop({ transform }) {
  return (
    <G transform={transform}>
      <Stroke d="M-17-23v16M17-23v16" color={PURPLE.dark} width={4} />
      <Path
        d="M-19-10h4Q-8 1 0 3 8 1 15-10h4Q21 1 28 5l-2 13h-52L-28 5Q-21 1-19-10z"
        fill={PURPLE.base}
      />
      <Rect x={-27} y={16} width={54} height={8} rx={3} fill={WHITE} />
      <Heart x={0} y={9.5} width={8} color={AMBER.light} />
    </G>
  );
}
