import { G, Path, Rect } from 'react-native-svg';

import { AMBER, PURPLE, WHITE } from '@/components/illustrations/palette';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** Zip pouch, 72 × 39 units, with the centre of its base on the origin. */
export function Pouch({ transform }) {
  return (
    <G transform={transform}>
      <Path d="M-34-36h68L31-6q-1 6-7 6h-48q-6 0-7-6z" fill={PURPLE.dark} />
      <Rect x={-36} y={-39} width={72} height={7} rx={3.5} fill={PURPLE.darkest} />
      <Stroke d="M28-34v10" color={AMBER.base} width={4} />
      <Sparkle x={0} y={-16} radius={8} color={WHITE} />
    </G>
  );
}
