import { Circle, G, Rect } from 'react-native-svg';

import { AMBER, BLUE, NEAR_BLACK, WHITE } from '@/components/illustrations/palette';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A phone with a padlock on its screen. */
export function PadlockScene() {
  return (
    <G>
      <Rect x={58} y={25} width={44} height={75} rx={9} fill={BLUE.base} />
      <Rect x={62} y={29} width={36} height={67} rx={5.5} fill={WHITE} />
      <Stroke d="M76 34h8" color={BLUE.base} width={3} />
      <Stroke d="M73 60v-6a7 7 0 0 1 14 0v6" color={AMBER.dark} width={4} />
      <Rect x={67} y={58} width={26} height={22} rx={5} fill={AMBER.base} />
      <Circle cx={80} cy={67} r={3} fill={NEAR_BLACK} />
      <Stroke d="M80 68v5" color={NEAR_BLACK} width={2.5} />
      <Stroke d="M74 91h12" color={BLUE.pale} width={2} />
      <Sparkle x={128} y={32} radius={7} color={AMBER.base} />
      <Sparkle x={28} y={60} radius={5} color={BLUE.base} />
    </G>
  );
}
