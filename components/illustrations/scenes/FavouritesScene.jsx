import { G, Rect } from 'react-native-svg';

import { AMBER, ORANGE, PURPLE, TEAL, WHITE } from '@/components/illustrations/palette';
import { Heart } from '@/components/illustrations/parts/Heart';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A fan of cards with a heart on the front one. */
export function FavouritesScene() {
  return (
    <G>
      <G transform="rotate(-14 66 94)">
        <Rect x={52} y={42} width={36} height={52} rx={6} fill={PURPLE.base} />
      </G>
      <G transform="rotate(14 94 94)">
        <Rect x={72} y={42} width={36} height={52} rx={6} fill={TEAL.base} />
      </G>
      <Rect x={58} y={35} width={44} height={61} rx={7} fill={WHITE} />
      <Heart x={80} y={58} width={26} color={ORANGE.base} />
      <Stroke d="M68 79h24M73 86h14" color={AMBER.light} width={3} />
      <Sparkle x={128} y={28} radius={7} color={AMBER.base} />
      <Sparkle x={27} y={64} radius={5} color={ORANGE.base} />
    </G>
  );
}
