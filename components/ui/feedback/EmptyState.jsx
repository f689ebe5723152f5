import { View } from 'react-native';

import { Scene } from '@/components/illustrations/scenes/Scene';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';

/** `scene` is a Scene name. `children` are the action buttons. */
export function EmptyState({ scene, title, message, children }) {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-8">
      <Scene name={scene} height={130} />
      <Heading variant="heading" className="mt-3 text-center">
        {title}
      </Heading>
      <Text color="muted-foreground" className="text-center">
        {message}
      </Text>
      <View className="mt-3 w-full max-w-72 gap-2">{children}</View>
    </View>
  );
}
