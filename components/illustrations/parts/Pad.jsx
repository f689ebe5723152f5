import { G, Rect } from 'react-native-svg';

import { PURPLE, WHITE } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** Winged pad, 40 × 58 units, centred on the origin. */
export function Pad({ wingColor = WHITE, transform }) {
  return (
    <G transform={transform}>
      <Rect x={-20} y={-8} width={40} height={16} rx={7} fill={wingColor} />
      <Rect x={-12} y={-29} width={24} height={58} rx={12} fill={WHITE} />
      <Stroke
        d="M-6-16a6 6 0 0 1 12 0v32a6 6 0 0 1-12 0z"
        color={PURPLE.light}
        width={1.5}
        strokeDasharray="2 3.65"
      />
    </G>
  );
}
