import { G, Path, Rect } from 'react-native-svg';

import { WHITE } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** Steaming mug, 26 × 30 units without its handle, with the centre of its base on the origin. */
export function Mug({ shades, transform }) {
  return (
    <G transform={transform}>
      <Stroke d="M12-23h2a7 7 0 0 1 0 14h-2" color={shades.base} width={4} />
      <Path d="M-13-28q0-2 2-2h22q2 0 2 2v20a8 8 0 0 1-8 8H-5a8 8 0 0 1-8-8z" fill={shades.base} />
      <Rect x={-13} y={-22} width={26} height={5} fill={WHITE} />
      <Stroke d="M-4-35q-3-3 0-6t0-6M5-35q-3-3 0-6t0-6" color={WHITE} width={2.2} />
    </G>
  );
}
