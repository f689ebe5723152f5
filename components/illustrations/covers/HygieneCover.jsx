import { Circle, G, Path, Rect } from 'react-native-svg';

import { AMBER, BLUE, ORANGE, PURPLE, TEAL, WHITE } from '@/components/illustrations/palette';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A bubble bath under a shower. */
export function HygieneCover() {
  return (
    <G>
      <Stroke d="M106 70V40a12 12 0 0 0-24-3" color={PURPLE.light} width={4} />
      <Path d="M70 45a12 10 0 0 1 24 0z" fill={PURPLE.base} />
      <Stroke d="M74 50l-2 5M82 50v6M90 50l2 5" color={BLUE.base} width={2.5} />
      <Circle cx={56} cy={66} r={7} fill={WHITE} />
      <Circle cx={66} cy={65} r={7} fill={WHITE} />
      <Circle cx={76} cy={68} r={6} fill={WHITE} />
      <Circle cx={96} cy={68} r={5} fill={WHITE} />
      <Circle cx={55} cy={50} r={4} fill={WHITE} />
      <Circle cx={62} cy={39} r={2.5} fill={WHITE} />
      <Stroke d="M61 93l-3 5M99 93l3 5" color={AMBER.base} width={4.5} />
      <Path d="M47 72h66v5a18 18 0 0 1-18 18H65a18 18 0 0 1-18-18z" fill={ORANGE.base} />
      <Rect x={43} y={68} width={74} height={7} rx={3.5} fill={ORANGE.dark} />
      <Stroke d="M55 81q2 6 9 7" color={ORANGE.pale} width={2.5} />
      <Sparkle x={130} y={34} radius={7} color={AMBER.base} />
      <Sparkle x={28} y={58} radius={5} color={TEAL.base} />
    </G>
  );
}
