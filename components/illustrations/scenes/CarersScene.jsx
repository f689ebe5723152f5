import { G } from 'react-native-svg';

import { AMBER, ORANGE, PURPLE, TEAL } from '@/components/illustrations/palette';
import { Heart } from '@/components/illustrations/parts/Heart';
import { Mug } from '@/components/illustrations/parts/Mug';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';

/** A large mug and a small mug under a heart. */
export function CarersScene() {
  return (
    <G>
      <Mug shades={TEAL} transform="translate(65 100) scale(-1.15 1.15)" />
      <Mug shades={AMBER} transform="translate(97 100) scale(0.95)" />
      <Heart x={83} y={35} width={18} color={ORANGE.base} />
      <Sparkle x={130} y={34} radius={7} color={AMBER.base} />
      <Sparkle x={28} y={56} radius={5} color={PURPLE.base} />
    </G>
  );
}
