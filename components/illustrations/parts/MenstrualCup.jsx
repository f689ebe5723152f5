import { G, Path, Rect } from 'react-native-svg';

import { ORANGE } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** Menstrual cup, 42 × 58 units, centred on the origin. */
export function MenstrualCup() {
  return (
    <G>
      <Stroke d="M0 14v13" color={ORANGE.dark} width={5} />
      <Path d="M-18-24h36C19-2 12 17 0 17S-19-2-18-24z" fill={ORANGE.base} />
      <Rect x={-21} y={-29} width={42} height={7} rx={3.5} fill={ORANGE.dark} />
      <Stroke d="M-11-15q0 12 4 19" color={ORANGE.pale} width={3} />
    </G>
  );
}
