import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icons/Icon';
import { Text } from '@/components/ui/text/Text';

export function Footnote({ icon = Info, children }) {
  return (
    <View className="flex-row gap-2 py-1">
      <View className="pt-0.5">
        <Icon icon={icon} color="muted-foreground" size={16} />
      </View>
      <Text variant="caption" color="muted-foreground" className="shrink">
        {children}
      </Text>
    </View>
  );
}
