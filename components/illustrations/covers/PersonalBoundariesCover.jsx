import { G, Path, Rect } from 'react-native-svg';

import { AMBER, GREEN, ORANGE, WHITE } from '@/components/illustrations/palette';
import { Heart } from '@/components/illustrations/parts/Heart';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const PICKET_OFFSETS = [45, 60, 75, 90, 105];

/** A heart-shaped flower behind a picket fence. */
export function PersonalBoundariesCover() {
  return (
    <G>
      <Stroke d="M80 48v24" color={GREEN.base} width={3} />
      <Path d="M80 65q-14 1-17-11 14-1 17 11zM80 65q14 1 17-11-14-1-17 11z" fill={GREEN.base} />
      <Heart x={80} y={39} width={32} color={ORANGE.base} />
      <Rect x={41} y={76} width={78} height={5} rx={2} fill={AMBER.base} />
      <Rect x={41} y={89} width={78} height={5} rx={2} fill={AMBER.base} />
      {PICKET_OFFSETS.map((x) => (
        <Path key={x} d={`M${x} 100V72l5-6 5 6v28z`} fill={WHITE} />
      ))}
      <Sparkle x={129} y={32} radius={7} color={AMBER.base} />
      <Sparkle x={28} y={56} radius={5} color={GREEN.base} />
    </G>
  );
}
