import { View } from 'react-native';

import { Hatching } from '@/components/tracker/Hatching';
import { WINDOW_MARGIN_DAYS } from '@/lib/cycle';

const WINDOW_DAYS = 2 * WINDOW_MARGIN_DAYS + 1;

/** Draws the current cycle from day 1 to the end of the estimate's window, with a marker on `dayNumber`. */
export function CycleProgressBar({ dayNumber, periodDayCount, cycleLengthDays }) {
  const totalDayCount = cycleLengthDays + 1 + WINDOW_MARGIN_DAYS;

  function getPercentage(dayCount) {
    return `${Math.min(dayCount / totalDayCount, 1) * 100}%`;
  }

  return (
    <View aria-hidden className="h-5 justify-center">
      <View className="h-3 overflow-hidden rounded-full bg-border">
        <View
          className="absolute right-0 h-3 bg-card"
          style={{ width: getPercentage(WINDOW_DAYS) }}
        >
          <Hatching stripeCount={9} height={12} />
        </View>
        <View
          className="h-3 rounded-full bg-purple"
          style={{ width: getPercentage(periodDayCount) }}
        />
      </View>
      <View className="absolute inset-y-0 left-0 right-5">
        <View
          className="h-5 w-5 rounded-full border-[5px] border-primary bg-background"
          style={{ left: getPercentage(dayNumber) }}
        />
      </View>
    </View>
  );
}
