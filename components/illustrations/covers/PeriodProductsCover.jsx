import { G, Path, Rect } from 'react-native-svg';

import { AMBER, PURPLE, WHITE } from '@/components/illustrations/palette';
import { Pad } from '@/components/illustrations/parts/Pad';
import { Pouch } from '@/components/illustrations/parts/Pouch';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';

/** A pad and a wrapped tampon in a pouch. */
export function PeriodProductsCover() {
  return (
    <G>
      <Pad wingColor={PURPLE.pale} transform="translate(68 51) rotate(-14)" />
      <G transform="rotate(14 96 52)">
        <Rect x={90} y={32} width={12} height={42} rx={6} fill={AMBER.base} />
        <Path d="M90 45h12v2.5H90zM90 52h12v2.5H90z" fill={WHITE} />
      </G>
      <Pouch transform="translate(80 100)" />
      <Sparkle x={132} y={34} radius={6} color={PURPLE.base} />
      <Sparkle x={26} y={40} radius={5} color={AMBER.base} />
    </G>
  );
}
