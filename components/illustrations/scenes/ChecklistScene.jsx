import { Circle, G, Rect } from 'react-native-svg';

import { AMBER, GREEN, WHITE } from '@/components/illustrations/palette';
import { CheckMark } from '@/components/illustrations/parts/CheckMark';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A clipboard with a partly ticked list. */
export function ChecklistScene() {
  return (
    <G>
      <Rect x={53} y={31} width={54} height={69} rx={7} fill={GREEN.base} />
      <Rect x={58} y={37} width={44} height={58} rx={3} fill={WHITE} />
      <Circle cx={80} cy={28} r={5} fill={AMBER.base} />
      <Rect x={68} y={28} width={24} height={11} rx={4} fill={AMBER.base} />
      <Circle cx={68} cy={52} r={5.5} fill={GREEN.base} />
      <CheckMark color={WHITE} transform="translate(68 52) scale(0.5)" />
      <Circle cx={68} cy={67} r={5.5} fill={GREEN.base} />
      <CheckMark color={WHITE} transform="translate(68 67) scale(0.5)" />
      <Circle cx={68} cy={82} r={5.5} fill={GREEN.pale} />
      <Stroke d="M79 52h17M79 67h13M79 82h17" color={GREEN.pale} width={3.5} />
      <Sparkle x={129} y={32} radius={7} color={AMBER.base} />
      <Sparkle x={28} y={62} radius={5} color={GREEN.base} />
    </G>
  );
}
