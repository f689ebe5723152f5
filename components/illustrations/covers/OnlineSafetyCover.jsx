import { Circle, G, Path, Rect } from 'react-native-svg';

import { AMBER, BLUE, GREEN, ORANGE, WHITE } from '@/components/illustrations/palette';
import { CheckMark } from '@/components/illustrations/parts/CheckMark';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';

/** A laptop with a shield on its screen. */
export function OnlineSafetyCover() {
  return (
    <G>
      <Rect x={47} y={46} width={66} height={48} rx={6} fill={BLUE.base} />
      <Rect x={52} y={51} width={56} height={38} rx={2.5} fill={WHITE} />
      <Path d="M40 93h80v2q0 5-6 5H46q-6 0-6-5z" fill={BLUE.light} />
      <Path d="M80 55q6 4 13 4v10q0 11-13 16-13-5-13-16V59q7 0 13-4z" fill={GREEN.base} />
      <CheckMark color={WHITE} transform="translate(80 69)" />
      <Path
        d="M95 24h18a7 7 0 0 1 7 7v3a7 7 0 0 1-7 7h-9l-7 7v-7h-2a7 7 0 0 1-7-7v-3a7 7 0 0 1 7-7z"
        fill={AMBER.base}
      />
      <Circle cx={97} cy={32.5} r={2} fill={WHITE} />
      <Circle cx={104} cy={32.5} r={2} fill={WHITE} />
      <Circle cx={111} cy={32.5} r={2} fill={WHITE} />
      <Sparkle x={133} y={56} radius={5} color={ORANGE.base} />
      <Sparkle x={29} y={40} radius={6} color={BLUE.base} />
    </G>
  );
}
