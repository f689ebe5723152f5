import { View } from 'react-native';

import { Card } from '@/components/ui/cards/Card';
import { Heading } from '@/components/ui/text/Heading';

/** A card with a title row, a rule and an unpadded body. `accessory` ends the title row. */
export function TitledCard({ title, accessory, children }) {
  return (
    <Card className="overflow-hidden p-0">
      <View className="min-h-11 flex-row items-center justify-between gap-3 border-b border-border px-4">
        <Heading className="shrink py-2.5">{title}</Heading>
        {accessory}
      </View>
      {children}
    </Card>
  );
}
