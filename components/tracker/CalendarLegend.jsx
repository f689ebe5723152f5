import { View } from 'react-native';

import { Hatching } from '@/components/tracker/Hatching';
import { Text } from '@/components/ui/text/Text';

function LegendItem({ label, children }) {
  return (
    <View className="flex-row items-center gap-1.5">
      {children}
      <Text variant="caption" color="muted-foreground">
        {label}
      </Text>
    </View>
  );
}

/** Hidden from screen readers, because each day's label already names its marks. */
export function CalendarLegend() {
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-3.5 gap-y-1 px-3 pb-2 pt-1.5">
      <LegendItem label="Period">
        <View className="h-3.5 w-3.5 rounded-full bg-purple" />
      </LegendItem>
      <LegendItem label="Estimated">
        <View className="h-3.5 w-3.5 overflow-hidden rounded-full border border-purple">
          <Hatching stripeCount={2} height={16} opacity={0.7} />
        </View>
      </LegendItem>
      <LegendItem label="Today">
        <View className="h-3.5 w-3.5 rounded-full border-2 border-primary" />
      </LegendItem>
      <LegendItem label="Day log">
        <View className="h-1 w-1 rounded-full bg-foreground" />
      </LegendItem>
    </View>
  );
}
