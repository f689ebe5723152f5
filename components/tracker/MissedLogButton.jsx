import { openPeriodForm } from '@/components/navigation/routeActions';
import { Touchable } from '@/components/ui/buttons/Touchable';
import { Text } from '@/components/ui/text/Text';
import { addDaysToDate } from '@/lib/dates';

/** Opens the period form with its calendar at the middle of the history `entry`'s cycle. */
export function MissedLogButton({ entry }) {
  const initialDate = addDaysToDate(entry.period.startDate, Math.round(entry.cycleLengthDays / 2));
  return (
    <Touchable
      onPress={() => openPeriodForm({ initialDate })}
      className="justify-center self-start"
    >
      <Text weight="semibold" color="primary">
        Missed logging one? Add it
      </Text>
    </Touchable>
  );
}
