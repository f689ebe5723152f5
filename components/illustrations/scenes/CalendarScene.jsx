import { Circle, G } from 'react-native-svg';

import { AMBER, PURPLE, WHITE } from '@/components/illustrations/palette';
import { CalendarPage } from '@/components/illustrations/parts/CalendarPage';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';
import { Stroke } from '@/components/illustrations/parts/Stroke';

/** A blank calendar with an add badge. */
export function CalendarScene() {
  return (
    <G>
      <CalendarPage shades={PURPLE} transform="translate(79 63)" />
      <Circle cx={106} cy={85} r={12} fill={AMBER.base} />
      <Stroke d="M106 79.5v11M100.5 85h11" color={WHITE} width={3} />
      <Sparkle x={128} y={32} radius={7} color={AMBER.base} />
      <Sparkle x={28} y={60} radius={5} color={PURPLE.base} />
    </G>
  );
}
