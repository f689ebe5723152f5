import { Circle, G, Rect } from 'react-native-svg';

import { AMBER, BLUE, ORANGE, TEAL, WHITE } from '@/components/illustrations/palette';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A hand mirror and a bottle of face wash. */
export function SkinCover() {
  return (
    <G>
      <Rect x={65} y={68} width={8} height={32} rx={4} fill={ORANGE.dark} />
      <Circle cx={69} cy={48} r={24} fill={ORANGE.base} />
      <Circle cx={69} cy={48} r={18} fill={WHITE} />
      <Stroke d="M60 50l11-11M66 56l11-11" color={BLUE.pale} width={3.5} />
      <Rect x={94} y={64} width={22} height={36} rx={6} fill={TEAL.base} />
      <Rect x={94} y={76} width={22} height={12} fill={WHITE} />
      <Stroke d="M105 64V54h9" color={TEAL.dark} width={5} />
      <Sparkle x={126} y={30} radius={7} color={AMBER.base} />
      <Sparkle x={28} y={70} radius={5} color={ORANGE.base} />
    </G>
  );
}
