import { View } from 'react-native';

import { TitledCard } from '@/components/ui/cards/TitledCard';
import { RatioBar } from '@/components/ui/indicators/RatioBar';
import { Text } from '@/components/ui/text/Text';

export function CountCard({ title, rows }) {
  return (
    <TitledCard title={title}>
      <View className="gap-3 px-4 pb-4 pt-3">
        {rows.map(({ label, value, ratio }) => (
          <View key={label} accessible className="gap-1">
            <View className="flex-row justify-between gap-3">
              <Text className="shrink">{label}</Text>
              <Text weight="semibold">{value}</Text>
            </View>
            <RatioBar ratio={ratio} />
          </View>
        ))}
      </View>
    </TitledCard>
  );
}
