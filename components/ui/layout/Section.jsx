import { View } from 'react-native';

import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';

/** A heading above a column of cards. `caption` ends the heading's row. */
export function Section({ title, caption, children }) {
  return (
    <View className="gap-2.5 pt-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading className="shrink">{title}</Heading>
        {caption ? (
          <Text variant="caption" color="muted-foreground">
            {caption}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}
