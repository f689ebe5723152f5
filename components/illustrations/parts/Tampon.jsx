import { G, Path } from 'react-native-svg';

import { TEAL, WHITE } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** Unwrapped tampon with its string, 18 × 66 units, centred on the origin. */
export function Tampon({ transform }) {
  return (
    <G transform={transform}>
      <Stroke d="M0 8c0 12-9 9-8 16s12 3 12 9" color={TEAL.base} width={2.2} />
      <Path d="M-8-24a8 9 0 0 1 16 0V7q0 3-3 3H-5q-3 0-3-3z" fill={WHITE} />
      <Stroke d="M-3-22V4M3-22V4" color={TEAL.pale} width={1.6} />
    </G>
  );
}
