import Copy from 'lucide-react-native/icons/copy';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/buttons/Touchable';
import { Card } from '@/components/ui/cards/Card';
import { IconTile } from '@/components/ui/icons/IconTile';
import { Text } from '@/components/ui/text/Text';
import { useCopyText } from '@/hooks/carers/useCopyText';

export function StarterCard({ text, hue }) {
  const copyText = useCopyText();
  return (
    <View className="flex-row items-center gap-2.5">
      <Card className="flex-1 rounded-bl py-3">
        <Text variant="reading">“{text}”</Text>
      </Card>
      <Touchable
        aria-label={`Copy: ${text}`}
        onPress={() => copyText(text)}
        className="items-center gap-0.5"
      >
        <IconTile icon={Copy} hue={hue} />
        <Text variant="footnote" weight="semibold" color={hue}>
          Copy
        </Text>
      </Touchable>
    </View>
  );
}
