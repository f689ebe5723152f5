import { G, Path, Rect } from 'react-native-svg';

import { AMBER, BLUE, ORANGE, WHITE } from '@/components/illustrations/palette';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A school bag. */
export function SchoolCover() {
  return (
    <G>
      <Stroke d="M70 36c0-14 20-14 20 0" color={BLUE.dark} width={4} />
      <Rect x={47} y={68} width={66} height={26} rx={7} fill={BLUE.dark} />
      <Path d="M54 56a22 22 0 0 1 22-22h8a22 22 0 0 1 22 22v44H54z" fill={BLUE.base} />
      <Rect x={63} y={68} width={34} height={24} rx={6} fill={WHITE} />
      <Stroke d="M68 76h24M88 76v6" color={ORANGE.base} width={3} />
      <Sparkle x={80} y={52} radius={7} color={AMBER.base} />
      <Sparkle x={130} y={40} radius={6} color={ORANGE.base} />
    </G>
  );
}
