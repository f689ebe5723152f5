import { G, Rect } from 'react-native-svg';

import { AMBER, TEAL, WHITE } from '@/components/illustrations/palette';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A storage box with documents, and arrows for export and restore. */
export function ArchiveScene() {
  return (
    <G>
      <G transform="rotate(-10 68 64)">
        <Rect x={55} y={36} width={30} height={36} rx={3.5} fill={AMBER.base} />
      </G>
      <G transform="rotate(6 86 64)">
        <Rect x={68} y={30} width={33} height={42} rx={3.5} fill={WHITE} />
        <Stroke d="M75 39h19M75 46h19M75 53h11" color={TEAL.pale} width={3} />
      </G>
      <Rect x={51} y={66} width={58} height={34} rx={5} fill={TEAL.base} />
      <Rect x={47} y={61} width={66} height={10} rx={3.5} fill={TEAL.light} />
      <Stroke d="M72 93V78M67 83l5-5 5 5M88 78v15M83 88l5 5 5-5" color={WHITE} width={3} />
      <Sparkle x={129} y={32} radius={7} color={AMBER.base} />
      <Sparkle x={28} y={58} radius={5} color={TEAL.base} />
    </G>
  );
}
