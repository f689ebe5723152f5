import { G, Rect } from 'react-native-svg';

import { AMBER, BLUE, GREEN, ORANGE, WHITE } from '@/components/illustrations/palette';
import { Pencil } from '@/components/illustrations/parts/Pencil';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A spiral planner and a pencil. */
export function PlannerScene() {
  return (
    <G>
      <Rect x={92} y={44} width={10} height={10} rx={2.5} fill={ORANGE.base} />
      <Rect x={92} y={57} width={10} height={10} rx={2.5} fill={GREEN.base} />
      <Rect x={52} y={35} width={46} height={65} rx={6} fill={BLUE.base} />
      <Stroke d="M49 46h8M49 57h8M49 68h8M49 79h8M49 90h8" color={BLUE.dark} width={3.5} />
      <Rect x={64} y={47} width={27} height={20} rx={3.5} fill={WHITE} />
      <Stroke d="M70 54h15M70 60h9" color={BLUE.light} width={2.5} />
      <Sparkle x={77.5} y={83} radius={7} color={AMBER.light} />
      <Pencil transform="translate(110 75) rotate(6)" />
      <Sparkle x={128} y={30} radius={7} color={ORANGE.base} />
      <Sparkle x={28} y={60} radius={5} color={AMBER.base} />
    </G>
  );
}
