import { View } from 'react-native';

import { getTipIcon } from '@/components/study/tipIcons';
import { Card } from '@/components/ui/cards/Card';
import { IconTile } from '@/components/ui/icons/IconTile';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';

const TIP_HUES = ['amber', 'blue', 'green', 'purple', 'orange', 'teal'];

export function TipCard({ tip, index }) {
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconTile icon={getTipIcon(tip.id)} hue={TIP_HUES[index % TIP_HUES.length]} />
        <Heading variant="reading" className="flex-1">
          {tip.title}
        </Heading>
      </View>
      <Text variant="reading">{tip.text}</Text>
    </Card>
  );
}
