import { BottomSheet } from '@/components/ui/BottomSheet';
import { Text } from '@/components/ui/Text';
import { SAMPLE_SIZE } from '@/lib/cycle';

export function EstimateExplanationSheet({ estimate, onClose }) {
  return (
    <BottomSheet title="How the estimate works" onClose={onClose}>
      <Text variant="reading">
        A cycle is the time from the start of one period to the start of the next.
      </Text>
      <Text variant="reading">
        Alcove takes the average of up to {SAMPLE_SIZE} of your latest cycles. Yours is{' '}
        {estimate.cycleLengthDays} days. Then it counts on from the day your last period started.
      </Text>
      <Text variant="reading">
        It’s only a guess. Periods often come sooner or later, most of all in the first few years.
        It can’t tell you if you are pregnant, or stop a pregnancy.
      </Text>
    </BottomSheet>
  );
}
