import { Circle, G, Path } from 'react-native-svg';

import { AMBER, GREEN, NEAR_BLACK, ORANGE } from '@/components/illustrations/palette';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A smiling sun above two hills. */
export function SunriseScene() {
  return (
    <G>
      <Stroke
        d="M80 27v7M62 32l3.5 6M98 32l-3.5 6M49 45l6 3.5M111 45l-6 3.5M44 63h7M116 63h-7"
        color={AMBER.base}
        width={3.5}
      />
      <Circle cx={80} cy={63} r={22} fill={AMBER.base} />
      <Circle cx={72} cy={58} r={2} fill={NEAR_BLACK} />
      <Circle cx={88} cy={58} r={2} fill={NEAR_BLACK} />
      <Circle cx={67} cy={65} r={3.2} fill={ORANGE.base} opacity={0.6} />
      <Circle cx={93} cy={65} r={3.2} fill={ORANGE.base} opacity={0.6} />
      <Stroke d="M74.5 65q5.5 5.5 11 0" color={NEAR_BLACK} width={2} />
      <Path d="M58 100q26-28 64-22v22z" fill={GREEN.light} />
      <Path d="M38 100V80q38-7 66 20z" fill={GREEN.base} />
      <Sparkle x={131} y={34} radius={7} color={ORANGE.base} />
      <Sparkle x={27} y={60} radius={5} color={AMBER.base} />
    </G>
  );
}
