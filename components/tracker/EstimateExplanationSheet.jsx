import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Droplet from 'lucide-react-native/icons/droplet';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/icons/IconTile';
import { BottomSheet } from '@/components/ui/overlays/BottomSheet';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { Footnote } from '@/components/ui/text/Footnote';
import { Text } from '@/components/ui/text/Text';
import { SAMPLE_SIZE } from '@/lib/cycle';
import { addDaysToDate } from '@/lib/dates';
import { formatLongDate } from '@/lib/format';

function CalculationRow({ icon, hue, label, value }) {
  return (
    <View accessible className="flex-row items-center gap-3 px-4 py-3">
      <IconTile icon={icon} hue={hue} />
      <View className="flex-1">
        <Text variant="caption" color="muted-foreground">
          {label}
        </Text>
        <Text variant="heading">{value}</Text>
      </View>
    </View>
  );
}

export function EstimateExplanationSheet({ estimate, today, onClose }) {
  const { startDate, cycleLengthDays } = estimate;
  const latestStartDate = addDaysToDate(startDate, -cycleLengthDays);

  return (
    <BottomSheet title="How the estimate works" onClose={onClose}>
      <RowGroup>
        <CalculationRow
          icon={Droplet}
          hue="purple"
          label="Your last period started"
          value={formatLongDate(latestStartDate, today)}
        />
        <CalculationRow
          icon={Plus}
          hue="blue"
          label="Add your average cycle"
          value={`${cycleLengthDays} days`}
        />
        <CalculationRow
          icon={CalendarClock}
          hue="purple"
          label="So your next one may start"
          value={`Around ${formatLongDate(startDate, today)}`}
        />
      </RowGroup>
      <Footnote>
        A cycle runs from the start of one period to the start of the next. Alcove uses up to{' '}
        {SAMPLE_SIZE} of your latest cycles.
      </Footnote>
      <Text variant="reading">
        It’s only a guess. Periods often come sooner or later, most of all in the first few years.
        It can’t tell you if you are pregnant, or stop a pregnancy.
      </Text>
    </BottomSheet>
  );
}
