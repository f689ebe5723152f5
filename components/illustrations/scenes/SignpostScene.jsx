import { G, Path, Rect } from 'react-native-svg';

import { AMBER, GREEN, ORANGE, TEAL, WHITE } from '@/components/illustrations/palette';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A signpost that points in two directions. */
export function SignpostScene() {
  return (
    <G>
      <Rect x={76.5} y={24} width={7} height={76} rx={3} fill={AMBER.dark} />
      <Path d="M62 32h38l10 9-10 9H62q-3 0-3-3V35q0-3 3-3z" fill={ORANGE.base} />
      <Stroke d="M68 41h26" color={WHITE} width={3.5} />
      <Path d="M98 56H60l-10 9 10 9h38q3 0 3-3V59q0-3-3-3z" fill={WHITE} />
      <Stroke d="M66 65h26" color={TEAL.base} width={3.5} />
      <Path d="M54 100a9 9 0 0 1 13-8 11 11 0 0 1 21-1 11 11 0 0 1 17 9z" fill={GREEN.base} />
      <Sparkle x={130} y={30} radius={7} color={AMBER.base} />
      <Sparkle x={28} y={58} radius={5} color={TEAL.base} />
    </G>
  );
}
