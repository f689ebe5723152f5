import { Circle, G, Path, Rect } from 'react-native-svg';

import { AMBER, BLUE, ORANGE, PURPLE, TEAL, WHITE } from '@/components/illustrations/palette';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A trophy with confetti. */
export function TrophyScene() {
  return (
    <G>
      <Stroke d="M62 39H51q-1 18 15 20M98 39h11q1 18-15 20" color={AMBER.dark} width={4} />
      <Path d="M76 68h8v10l7 8H69l7-8z" fill={AMBER.dark} />
      <Path d="M60 33h40v18a20 20 0 0 1-40 0z" fill={AMBER.base} />
      <Rect x={57} y={29} width={46} height={6} rx={3} fill={AMBER.light} />
      <Sparkle x={80} y={51} radius={10} color={WHITE} />
      <Rect x={61} y={85} width={38} height={15} rx={4} fill={PURPLE.dark} />
      <Rect x={72} y={90} width={16} height={5} rx={2} fill={AMBER.light} />
      <Stroke d="M36 24l4 5M132 62l5-3" color={ORANGE.base} width={3} />
      <Stroke d="M112 14l-3 5M24 72l5 2" color={TEAL.base} width={3} />
      <Circle cx={54} cy={12} r={2.2} fill={BLUE.base} />
      <Sparkle x={130} y={32} radius={7} color={AMBER.base} />
      <Sparkle x={26} y={48} radius={5} color={PURPLE.base} />
    </G>
  );
}
