import { View } from 'react-native';

import { openPeriodForm } from '@/components/navigation/routeActions';
import { MissedLogButton } from '@/components/tracker/MissedLogButton';
import { Button } from '@/components/ui/buttons/Button';
import { RatioBar } from '@/components/ui/indicators/RatioBar';
import {
  createDeleteItem,
  createEditItem,
  OverflowMenu,
} from '@/components/ui/overlays/OverflowMenu';
import { Text } from '@/components/ui/text/Text';
import { usePeriodDeletion } from '@/hooks/tracker/usePeriodDeletion';
import { useDeleteAction } from '@/hooks/useDeleteAction';
import { isValidCycleLength } from '@/lib/cycle';
import { formatPeriodDates, formatPeriodLength } from '@/lib/tracker/labels';
import { getDayNumber } from '@/lib/tracker/periods';

const FULL_WIDTH_DAYS = 42;

/** `entry` is the result of `buildHistoryEntry`. */
export function HistoryRow({ entry, today }) {
  const { period, isOpen, periodDayCount, cycleLengthDays } = entry;
  const confirmAndDelete = useDeleteAction(usePeriodDeletion(period.id));
  const datesText = formatPeriodDates(period, today);
  const currentDayNumber = getDayNumber(period, today);
  const isExcluded = cycleLengthDays !== null && !isValidCycleLength(cycleLengthDays);

  function editPeriod() {
    openPeriodForm({ id: period.id });
  }

  return (
    <View className="flex-row items-start pl-4 pt-0.5">
      <View className="flex-1 gap-1.5 py-2.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text weight="semibold">{datesText}</Text>
          <Text variant="caption" color="muted-foreground">
            {cycleLengthDays === null
              ? `Day ${currentDayNumber} so far`
              : `${cycleLengthDays}-day cycle`}
          </Text>
        </View>
        <RatioBar
          ratio={periodDayCount / FULL_WIDTH_DAYS}
          trackRatio={(cycleLengthDays ?? currentDayNumber) / FULL_WIDTH_DAYS}
        />
        <Text variant="caption" color="muted-foreground">
          {formatPeriodLength(entry)}
          {isExcluded && ' · Cycle not used for estimates'}
        </Text>
        {!period.endDate && !isOpen && (
          <Button
            variant="link"
            label="Add the end date"
            onPress={editPeriod}
            className="self-start"
          />
        )}
        {entry.isMissedLogLikely && <MissedLogButton entry={entry} />}
      </View>
      <OverflowMenu
        itemName={datesText}
        items={[createEditItem(editPeriod), createDeleteItem(confirmAndDelete)]}
      />
    </View>
  );
}
