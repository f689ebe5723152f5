import { View } from 'react-native';

import { GradientCard } from '@/components/ui/cards/GradientCard';
import { SceneHeader } from '@/components/ui/cards/SceneHeader';
import { DividedList } from '@/components/ui/layout/DividedList';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { SUMMARY_LABELS } from '@/constants/summary';

function HighlightRow({ label, value, detail }) {
  return (
    <View accessible className="px-3.5 py-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="semibold">{label}</Text>
        <Text variant="heading" color="purple">
          {value}
        </Text>
      </View>
      {detail ? (
        <Text variant="caption" color="muted-foreground">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

export function SummaryHeader({ dates, highlights }) {
  return (
    <GradientCard hues={['purple', 'blue']} className="gap-2.5 p-2.5">
      <SceneHeader scene="calendar" sceneHeight={72} contentClassName="py-1.5 pl-3.5">
        <Heading variant="heading">{SUMMARY_LABELS.title}</Heading>
        <Text variant="caption" color="muted-foreground">
          {dates}
        </Text>
      </SceneHeader>
      {highlights.length > 0 && (
        <View className="rounded-xl bg-background">
          <DividedList>
            {highlights.map((highlight) => (
              <HighlightRow key={highlight.label} {...highlight} />
            ))}
          </DividedList>
        </View>
      )}
    </GradientCard>
  );
}
