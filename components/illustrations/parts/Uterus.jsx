import { Ellipse, G, Path } from 'react-native-svg';

import { ORANGE, PURPLE, WHITE } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const CAVITY_PATH = 'M-10-13Q0-16 10-13 9-3 0 9-9-3-10-13z';

/** Schematic uterus with ovaries, 68 × 48 units, centred on the origin. */
export function Uterus({ liningWidth, transform }) {
  return (
    <G transform={transform}>
      <Stroke d="M-12-14C-22-23-33-19-31-8M12-14C22-23 33-19 31-8" color={ORANGE.light} width={4} />
      <Ellipse cx={-26} cy={-3} rx={5.5} ry={4.5} fill={ORANGE.base} />
      <Ellipse cx={26} cy={-3} rx={5.5} ry={4.5} fill={ORANGE.base} />
      <Path
        d="M0-22c12 0 19 4 19 13C19 2 8 9 7 17v6q0 3-3 3h-8q-3 0-3-3v-6C-8 9-19 2-19-9c0-9 7-13 19-13z"
        fill={ORANGE.light}
      />
      <Stroke d="M0 8v17" color={WHITE} width={3} />
      <Path d={CAVITY_PATH} fill={WHITE} />
      <Stroke d={CAVITY_PATH} color={PURPLE.dark} width={liningWidth} />
    </G>
  );
}
