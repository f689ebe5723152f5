import { G } from 'react-native-svg';

import { AMBER, TEAL } from '@/components/illustrations/palette';
import { CalendarPage } from '@/components/illustrations/parts/CalendarPage';
import { Sparkle } from '@/components/illustrations/parts/Sparkle';

/** A calendar with a few marked days. */
export function FirstPeriodCover() {
  return (
    <G>
      <CalendarPage shades={TEAL} hasPeriod transform="translate(80 63)" />
      <Sparkle x={128} y={32} radius={7} color={AMBER.base} />
      <Sparkle x={28} y={60} radius={5} color={TEAL.base} />
    </G>
  );
}
