import { View } from 'react-native';

import { Icon } from '@/components/ui/icons/Icon';
import { Heading } from '@/components/ui/text/Heading';

export function IconHeading({ icon, color, title }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={icon} color={color} />
      <Heading color={color} className="flex-1">
        {title}
      </Heading>
    </View>
  );
}
