import { G, Path, Rect } from 'react-native-svg';

import { AMBER, BLUE, ORANGE, TEAL, WHITE } from '@/components/illustrations/palette';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A spanner and a screwdriver in a toolbox. */
export function RepairScene() {
  return (
    <G>
      <G transform="rotate(-14 70 70)">
        <Rect x={66} y={44} width={8} height={34} fill={BLUE.base} />
        <Path d="M66 28v10l4 3 4-3V28a12 12 0 1 1-8 0z" fill={BLUE.base} />
      </G>
      <G transform="rotate(14 91 70)">
        <Rect x={89} y={52} width={4} height={26} fill={BLUE.light} />
        <Rect x={85} y={32} width={12} height={24} rx={5} fill={TEAL.base} />
        <Stroke d="M91 38v12" color={TEAL.pale} width={2.5} />
      </G>
      <Rect x={48} y={70} width={64} height={30} rx={6} fill={ORANGE.base} />
      <Rect x={46} y={68} width={68} height={11} rx={4} fill={ORANGE.dark} />
      <Rect x={74} y={74} width={12} height={11} rx={3} fill={WHITE} />
      <Sparkle x={130} y={34} radius={7} color={AMBER.base} />
      <Sparkle x={28} y={58} radius={5} color={ORANGE.base} />
    </G>
  );
}
