import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon } from '@/components/ui/icons/Icon';
import { useTransitionStyle } from '@/hooks/useTransitionStyle';

/** The visual state of a checkbox. The enclosing control carries the role and `aria-checked`. */
export function CheckIndicator({ isChecked }) {
  const transitionStyle = useTransitionStyle(['opacity', 'transform']);
  return (
    <View className="h-7 w-7">
      {!isChecked && (
        <View className="absolute inset-0 rounded-full border-2 border-muted-foreground" />
      )}
      <Animated.View
        style={[
          transitionStyle,
          { opacity: isChecked ? 1 : 0, transform: [{ scale: isChecked ? 1 : 0.5 }] },
        ]}
      >
        <View className="h-7 w-7 items-center justify-center rounded-full bg-green">
          <Icon icon={Check} color="background" size={17} strokeWidth={3} />
        </View>
      </Animated.View>
    </View>
  );
}
