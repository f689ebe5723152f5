import { G, Path, Rect } from 'react-native-svg';

import { WHITE } from '@/components/illustrations/palette';

/** Folded pad in its wrapper, 34 × 34 units, centred on the origin. */
export function WrappedPad({ shades, transform }) {
  return (
    <G transform={transform}>
      <Rect x={-17} y={-17} width={34} height={34} rx={5} fill={shades.base} />
      <Path d="M-17-2v-10q0-5 5-5h24q5 0 5 5v10z" fill={shades.light} />
      <Rect x={-4} y={-7} width={8} height={11} rx={2} fill={WHITE} />
    </G>
  );
}
