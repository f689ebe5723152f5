import { G, Path, Rect } from 'react-native-svg';

import { Stroke } from '@/components/illustrations/parts/Stroke';

/** Pants, 64 × 43 units, centred on the origin. */
export function Pants({ color, trimColor, transform }) {
  return (
    <G transform={transform}>
      <Path d="M-30-16h60l2 19C21 5 13 11 9 22H-9C-13 11-21 5-32 3z" fill={color} />
      <Rect x={-31} y={-21} width={62} height={7} rx={2.5} fill={trimColor} />
      <Stroke d="M-31 3C-21 5-13 11-9 21M31 3C21 5 13 11 9 21" color={trimColor} width={2.5} />
    </G>
  );
}
