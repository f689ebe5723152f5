import { G, Path, Rect } from 'react-native-svg';

import { AMBER, NEAR_BLACK, ORANGE, WHITE } from '@/components/illustrations/palette';

/** Upright pencil, 9 × 50 units, centred on the origin. */
export function Pencil({ transform }) {
  return (
    <G transform={transform}>
      <Rect x={-4.5} y={-25} width={9} height={10} rx={3} fill={ORANGE.base} />
      <Rect x={-4.5} y={-18} width={9} height={33} fill={AMBER.base} />
      <Rect x={-4.5} y={-19} width={9} height={3} fill={WHITE} />
      <Path d="M-4.5 15h9L0 25z" fill={AMBER.pale} />
      <Path d="M-1.8 21h3.6L0 25z" fill={NEAR_BLACK} />
    </G>
  );
}
