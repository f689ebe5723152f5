import { G, Rect } from 'react-native-svg';

import { AMBER, ORANGE, PURPLE, WHITE } from '@/components/illustrations/palette';
import { Heart } from '@/components/illustrations/parts/Heart';
import { QuestionMark } from '@/components/illustrations/parts/QuestionMark';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';

/** A question card in the slot of a box. */
export function QuestionsScene() {
  return (
    <G>
      <G transform="rotate(8 80 50)">
        <Rect x={63} y={27} width={34} height={44} rx={4} fill={WHITE} />
        <QuestionMark color={PURPLE.dark} transform="translate(80 45)" />
      </G>
      <Rect x={51} y={68} width={58} height={32} rx={5} fill={ORANGE.base} />
      <Rect x={47} y={63} width={66} height={10} rx={3.5} fill={ORANGE.dark} />
      <Heart x={80} y={86} width={15} color={WHITE} />
      <Sparkle x={128} y={32} radius={7} color={AMBER.base} />
      <Sparkle x={28} y={58} radius={5} color={ORANGE.base} />
    </G>
  );
}
