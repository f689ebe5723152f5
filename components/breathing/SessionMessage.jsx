import { View } from 'react-native';

import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';

/** The text below the circle. It grows, which keeps the controls at the bottom of the screen. */
export function SessionMessage({ title, description }) {
  const isCompactLayout = useIsCompactLayout();
  return (
    <View className="grow gap-1">
      <Heading variant={isCompactLayout ? 'heading' : 'display'} className="text-center">
        {title}
      </Heading>
      <Text
        variant={isCompactLayout ? 'caption' : 'reading'}
        color="muted-foreground"
        className="text-center"
      >
        {description}
      </Text>
    </View>
  );
}
