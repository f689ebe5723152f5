import { View } from 'react-native';

import { TitledCard } from '@/components/ui/cards/TitledCard';
import { RatioBar } from '@/components/ui/indicators/RatioBar';
import { DividedList } from '@/components/ui/layout/DividedList';
import { Text } from '@/components/ui/text/Text';
import { SUMMARY_LABELS } from '@/constants/summary';

function PeriodRow({ dates, periodLength, cycleLength, periodRatio, cycleRatio }) {
  return (
    <View accessible className="gap-1.5 px-4 py-2.5">
      <Text weight="semibold">{dates}</Text>
      <RatioBar ratio={periodRatio} trackRatio={cycleRatio} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption">Period: {periodLength}</Text>
        <Text variant="caption">Cycle: {cycleLength}</Text>
      </View>
    </View>
  );
}

export function PeriodsCard({ rows }) {
  return (
    <TitledCard title={SUMMARY_LABELS.periods}>
      {rows.length === 0 && <Text className="p-4">{SUMMARY_LABELS.noPeriods}</Text>}
      <DividedList>
        {rows.map((row) => (
          <PeriodRow key={row.dates} {...row} />
        ))}
      </DividedList>
    </TitledCard>
  );
}
