import Speech from 'lucide-react-native/icons/speech';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icons/Icon';
import { Text } from '@/components/ui/text/Text';

export function Definition({ entry }) {
  return (
    <View className="gap-1.5">
      {entry.pronunciation && (
        <View className="flex-row items-center gap-1.5">
          <Icon icon={Speech} color="teal" size={16} />
          <Text variant="caption" weight="medium" color="teal" className="flex-1">
            Say “{entry.pronunciation}”
          </Text>
        </View>
      )}
      <Text variant="reading">{entry.definition}</Text>
    </View>
  );
}
