import { G, Path, Rect } from 'react-native-svg';

import { TEAL } from '@/components/illustrations/palette';

/** Inside of a pair of pants from above, 64 × 72 units, centred on the origin. */
export function PantsGusset() {
  return (
    <G>
      <Path
        d="M-31-32h62v7C16-22 11-12 11 0s5 22 20 25v7h-62v-7C-16 22-11 12-11 0s-5-22-20-25z"
        fill={TEAL.base}
      />
      <Rect x={-32} y={-36} width={64} height={6} rx={2.5} fill={TEAL.light} />
      <Rect x={-32} y={30} width={64} height={6} rx={2.5} fill={TEAL.light} />
    </G>
  );
}
