import { Circle, G } from 'react-native-svg';

import { AMBER, BLUE, WHITE } from '@/components/illustrations/palette';
import { QuestionMark } from '@/components/illustrations/parts/QuestionMark';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A magnifying glass over a question mark. */
export function SearchScene() {
  return (
    <G>
      <Stroke d="M90 70l8 9" color={BLUE.light} width={6} />
      <Stroke d="M98 79l12 14" color={AMBER.base} width={10} />
      <Circle cx={75} cy={53} r={25} fill={BLUE.base} />
      <Circle cx={75} cy={53} r={19} fill={WHITE} />
      <QuestionMark color={BLUE.light} transform="translate(75 53)" />
      <Sparkle x={128} y={32} radius={7} color={AMBER.base} />
      <Sparkle x={28} y={66} radius={5} color={BLUE.base} />
    </G>
  );
}
