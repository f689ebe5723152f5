import { View } from 'react-native';

import { CycleRing } from '@/components/illustrations/diagrams/CycleRing';
import { DiagramCaption } from '@/components/illustrations/diagrams/DiagramCaption';

function StageCaption({ item, stepNumber }) {
  return (
    <View className="flex-1">
      <DiagramCaption item={item} stepNumber={stepNumber} isCentered />
    </View>
  );
}

/** The ring runs clockwise, so the bottom row shows stage 4 before stage 3. */
export function CycleDiagram({ items }) {
  const [period, liningGrows, eggReleased, liningReady] = items;

  return (
    <View className="gap-2">
      <View className="flex-row gap-5">
        <StageCaption item={period} stepNumber={1} />
        <StageCaption item={liningGrows} stepNumber={2} />
      </View>
      <View className="items-center">
        <CycleRing />
      </View>
      <View className="flex-row gap-5">
        <StageCaption item={liningReady} stepNumber={4} />
        <StageCaption item={eggReleased} stepNumber={3} />
      </View>
    </View>
  );
}
