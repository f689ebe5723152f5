import { G, Rect } from 'react-native-svg';

import { AMBER, BLUE, ORANGE, PURPLE, WHITE } from '@/components/illustrations/palette';
import { Heart } from '@/components/illustrations/parts/Heart';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A standing mirror that reflects a heart. */
export function BodyImageCover() {
  return (
    <G>
      <Stroke d="M67 86l-5 12M93 86l5 12" color={PURPLE.dark} width={4.5} />
      <Rect x={57} y={23} width={46} height={70} rx={23} fill={PURPLE.base} />
      <Rect x={62} y={28} width={36} height={60} rx={18} fill={WHITE} />
      <Heart x={80} y={60} width={24} color={ORANGE.base} />
      <Stroke d="M69 43l8-8M85 80l6-6" color={BLUE.pale} width={3} />
      <Sparkle x={128} y={32} radius={7} color={AMBER.base} />
      <Heart x={28} y={58} width={10} color={ORANGE.base} />
    </G>
  );
}
