import { G, Path, Rect } from 'react-native-svg';

import { AMBER, ORANGE, PURPLE, TEAL, WHITE } from '@/components/illustrations/palette';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A crescent moon above a trainer. */
export function SleepAndExerciseCover() {
  return (
    <G>
      <Path d="M88 24a18 18 0 1 0 20 24 15 15 0 0 1-20-24z" fill={AMBER.base} />
      <Sparkle x={102} y={34} radius={4} color={WHITE} />
      <Sparkle x={59} y={42} radius={5} color={WHITE} />
      <Path d="M46 92V66q0-4 4-3 10 8 18-3 2-3 5 0c8 11 19 16 31 19q11 3 11 13z" fill={TEAL.base} />
      <Path d="M104 79q11 3 11 13H97q0-9 7-13z" fill={TEAL.light} />
      <Path d="M46 76q13 2 14 16H46z" fill={TEAL.light} />
      <Stroke d="M76 66l-5 5M83 72l-5 5M91 76l-5 5" color={WHITE} width={2.5} />
      <Rect x={44} y={90} width={73} height={10} rx={5} fill={WHITE} />
      <Stroke d="M52 95h18" color={ORANGE.base} width={2.5} />
      <Sparkle x={132} y={44} radius={6} color={PURPLE.base} />
      <Sparkle x={27} y={60} radius={5} color={AMBER.base} />
    </G>
  );
}
