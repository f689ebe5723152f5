import { G, Path, Rect } from 'react-native-svg';

import { AMBER, ORANGE, TEAL, WHITE } from '@/components/illustrations/palette';
import { Heart } from '@/components/illustrations/parts/Heart';
import { Mug } from '@/components/illustrations/parts/Mug';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A hot water bottle and a warm drink. */
export function PeriodPainCover() {
  return (
    <G>
      <Rect x={65} y={22} width={10} height={8} rx={2.5} fill={AMBER.base} />
      <Path d="M59 28h22l-4 10v8H63v-8z" fill={ORANGE.dark} />
      <Path
        d="M48 60a18 18 0 0 1 18-18h8a18 18 0 0 1 18 18v30a10 10 0 0 1-10 10H58a10 10 0 0 1-10-10z"
        fill={ORANGE.base}
      />
      <Heart x={70} y={65} width={20} color={WHITE} />
      <Stroke d="M58 83h24M58 90h24" color={ORANGE.light} width={3} />
      <Mug shades={TEAL} transform="translate(106 100) scale(0.85)" />
      <Sparkle x={128} y={30} radius={7} color={AMBER.base} />
      <Sparkle x={28} y={56} radius={5} color={ORANGE.base} />
    </G>
  );
}
