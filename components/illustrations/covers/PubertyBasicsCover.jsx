import { Circle, G, Path, Rect } from 'react-native-svg';

import { AMBER, ORANGE, PURPLE, TEAL, WHITE } from '@/components/illustrations/palette';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

function ButterflyWings({ transform }) {
  return (
    <G transform={transform}>
      <Path d="M0 0c12-2 19 4 16 11S2 17 0 4z" fill={ORANGE.base} />
      <Path d="M0 0C2-13 14-21 21-16S20 4 0 3z" fill={PURPLE.base} />
      <Circle cx={13} cy={-8} r={3.5} fill={WHITE} />
      <Circle cx={9.5} cy={8.5} r={2.2} fill={AMBER.pale} />
    </G>
  );
}

/** A butterfly above an open book. */
export function PubertyBasicsCover() {
  return (
    <G>
      <Rect x={42} y={73} width={76} height={27} rx={4} fill={TEAL.base} />
      <Path d="M80 73q-14-9-33-5v25q19-3 33 4z" fill={WHITE} />
      <Path d="M80 73q14-9 33-5v25q-19-3-33 4z" fill={WHITE} />
      <Stroke d="M80 74v22" color={TEAL.pale} width={1.5} />
      <Stroke
        d="M54 76q10-1 19 3M54 84q10-1 19 3M106 76q-10-1-19 3M106 84q-10-1-19 3"
        color={TEAL.pale}
        width={2.5}
      />
      <G transform="translate(80 45) rotate(12)">
        <ButterflyWings />
        <ButterflyWings transform="scale(-1 1)" />
        <Stroke d="M0-7v18" color={PURPLE.darkest} width={4.5} />
        <Stroke d="M0-8q-1-7-5-10M0-8q1-7 5-10" color={PURPLE.base} width={1.5} />
      </G>
      <Sparkle x={130} y={32} radius={7} color={AMBER.base} />
      <Sparkle x={28} y={58} radius={5} color={ORANGE.base} />
    </G>
  );
}
