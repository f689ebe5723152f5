import { G, Rect } from 'react-native-svg';

import { AMBER, BLUE, ORANGE, WHITE } from '@/components/illustrations/palette';
import { Drop } from '@/components/illustrations/parts/Drop';
import { Pants } from '@/components/illustrations/parts/Pants';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** Pants on a washing line. */
export function DischargeCover() {
  return (
    <G>
      <Stroke d="M36 42q44 10 88 0" color={BLUE.light} width={2} />
      <Pants color={BLUE.base} trimColor={WHITE} transform="translate(80 68)" />
      <Rect x={56} y={38} width={5} height={15} rx={2} fill={AMBER.base} />
      <Rect x={99} y={38} width={5} height={15} rx={2} fill={ORANGE.base} />
      <Drop x={80} y={68} height={16} color={WHITE} />
      <Sparkle x={128} y={26} radius={7} color={AMBER.base} />
      <Sparkle x={28} y={66} radius={5} color={BLUE.base} />
    </G>
  );
}
