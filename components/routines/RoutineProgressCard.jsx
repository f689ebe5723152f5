import { View } from 'react-native';

import { GradientCard } from '@/components/ui/cards/GradientCard';
import { ProgressRing } from '@/components/ui/indicators/ProgressRing';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { calculateProgress } from '@/lib/routines';

const NEARLY_COMPLETE_RATIO = 0.6;

function getProgressTitle(doneRatio) {
  if (doneRatio === 0) {
    return 'Ready when you are';
  }
  if (doneRatio === 1) {
    return 'All done. Nice one!';
  }
  return doneRatio > NEARLY_COMPLETE_RATIO ? 'Nearly there' : 'On your way';
}

export function RoutineProgressCard({ kind, items }) {
  const { doneCount, totalCount } = calculateProgress(items);
  const isComplete = doneCount === totalCount;

  return (
    <GradientCard
      hues={['green', isComplete ? 'amber' : 'green']}
      className="flex-row items-center gap-4"
    >
      <ProgressRing
        value={doneCount}
        total={totalCount}
        label={`${doneCount} of ${totalCount} done`}
      />
      <View className="flex-1">
        <Heading variant="heading">{getProgressTitle(doneCount / totalCount)}</Heading>
        <Text variant="caption" color="muted-foreground">
          This list starts fresh {kind === 'weekly' ? 'on Monday' : 'tomorrow'}
        </Text>
      </View>
    </GradientCard>
  );
}
