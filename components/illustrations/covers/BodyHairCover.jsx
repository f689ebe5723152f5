import { G, Path, Rect } from 'react-native-svg';

import { AMBER, ORANGE, PURPLE, TEAL, WHITE } from '@/components/illustrations/palette';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A comb and a razor in a tumbler. */
export function BodyHairCover() {
  return (
    <G>
      <G transform="rotate(-12 72 76)">
        <Rect x={69} y={28} width={7} height={56} rx={3.5} fill={ORANGE.base} />
        <Stroke
          d="M72 29.5H60M72 35H60M72 40.5H60M72 46H60M72 51.5H60M72 57H60"
          color={ORANGE.base}
          width={3}
        />
      </G>
      <G transform="rotate(12 87 76)">
        <Rect x={84} y={48} width={7} height={36} rx={3.5} fill={PURPLE.base} />
        <Path d="M80 43h15l-4 10h-7z" fill={PURPLE.dark} />
        <Rect x={75} y={31} width={25} height={14} rx={4.5} fill={PURPLE.base} />
        <Stroke d="M80 36h15M80 40h15" color={WHITE} width={2} />
      </G>
      <Path d="M61 69h38l-3 26q-1 5-6 5H70q-5 0-6-5z" fill={TEAL.base} />
      <Rect x={59} y={66} width={42} height={6} rx={3} fill={TEAL.light} />
      <Stroke d="M68 85q3-5 6 0t6 0 6 0 6 0" color={WHITE} width={2.5} />
      <Sparkle x={130} y={36} radius={7} color={AMBER.base} />
      <Sparkle x={28} y={60} radius={5} color={TEAL.base} />
    </G>
  );
}
