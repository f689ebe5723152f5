import CalendarPlus from 'lucide-react-native/icons/calendar-plus';

import { Callout } from '@/components/ui/cards/Callout';
import { Text } from '@/components/ui/text/Text';
import { MAX_CYCLE_DAYS, MIN_CYCLE_DAYS } from '@/lib/cycle';

export function NoEstimateCard({ periodCount }) {
  return (
    <Callout hue="purple" icon={CalendarPlus} title="Keep logging">
      <Text>
        {periodCount === 1
          ? 'Once you’ve logged the start of your next period, Alcove can estimate the one after.'
          : `Your periods so far are too close together or too far apart to count from. An estimate needs two that start ${MIN_CYCLE_DAYS} to ${MAX_CYCLE_DAYS} days apart. You haven’t done anything wrong.`}
      </Text>
    </Callout>
  );
}
