import { Circle, G, Path } from 'react-native-svg';

import { AMBER, BLUE, ORANGE, PURPLE, TEAL, WHITE } from '@/components/illustrations/palette';
import { Drop } from '@/components/illustrations/parts/Drop';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const ARROW_COLORS = [PURPLE.base, TEAL.base, ORANGE.base, BLUE.base];

/** A ring of four arrows around a drop. */
export function MenstrualCycleCover() {
  return (
    <G>
      <Circle cx={80} cy={60} r={35} fill={WHITE} />
      {ARROW_COLORS.map((color, index) => (
        <G key={color} transform={`translate(80 60) rotate(${index * 90})`}>
          <Stroke d="M-21.2-11.3A24 24 0 0 1-1-24" color={color} width={6.5} />
          <Path d="M-1-31.5l10 8.5-11 6.5z" fill={color} />
        </G>
      ))}
      <Drop x={80} y={59} height={24} color={PURPLE.dark} />
      <Sparkle x={130} y={30} radius={7} color={PURPLE.base} />
      <Sparkle x={27} y={62} radius={5} color={AMBER.base} />
    </G>
  );
}
