import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/buttons/Touchable';
import { Icon } from '@/components/ui/icons/Icon';

export function CloseButton({ onPress }) {
  return (
    <Touchable aria-label="Close" onPress={onPress} className="items-center justify-center">
      <View className="h-[34px] w-[34px] items-center justify-center rounded-full bg-card">
        <Icon icon={X} color="muted-foreground" size={18} strokeWidth={2.5} />
      </View>
    </Touchable>
  );
}
