import { Circle, G, Path, Rect } from 'react-native-svg';

import { PURPLE, WHITE } from '@/components/illustrations/palette';
import { Stroke } from '@/components/illustrations/parts/Stroke';

const COLUMN_OFFSETS = [-17, -5.7, 5.7, 17];
const ROW_OFFSETS = [-4, 8, 20];

/** Calendar, 56 × 58 units, centred on the origin. */
export function CalendarPage({ shades, hasPeriod = false, transform }) {
  return (
    <G transform={transform}>
      <Rect x={-28} y={-29} width={56} height={58} rx={8} fill={WHITE} />
      <Path d="M-28-13v-8a8 8 0 0 1 8-8h40a8 8 0 0 1 8 8v8z" fill={shades.base} />
      <Stroke d="M-14-34v10M14-34v10" color={shades.dark} width={4} />
      {ROW_OFFSETS.map((y) =>
        COLUMN_OFFSETS.map((x) => (
          <Circle key={`${x},${y}`} cx={x} cy={y} r={2.8} fill={shades.pale} />
        )),
      )}
      {hasPeriod && <Rect x={-22} y={3.5} width={33} height={9} rx={4.5} fill={PURPLE.dark} />}
    </G>
  );
}
