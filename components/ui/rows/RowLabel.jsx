import { View } from 'react-native';

import { Text } from '@/components/ui/text/Text';

export function RowLabel({ title, subtitle, weight = 'semibold', color }) {
  return (
    <View className="flex-1">
      <Text weight={weight} color={color}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="caption" color="muted-foreground">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}
