import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { Button } from '@/components/ui/buttons/Button';
import { hideToast } from '@/components/ui/feedback/toast';
import { Icon } from '@/components/ui/icons/Icon';
import { Text } from '@/components/ui/text/Text';
import { FLOATING_SHADOW } from '@/constants/theme';
import { useAppTheme } from '@/context/ThemeContext';

// Clears both the tab bar and the floating add button.
const BOTTOM_OFFSET = 84;
const NO_ANIMATION = { type: 'timing', duration: 0 };

function ToastCard({ icon, color, message, action }) {
  function handleActionPress() {
    hideToast();
    action.onPress();
  }

  return (
    <View
      className="mx-4 min-h-12 flex-row items-center gap-2.5 rounded-card border border-border bg-popover px-4"
      style={{ boxShadow: FLOATING_SHADOW }}
    >
      <Icon icon={icon} color={color} />
      <Text weight="medium" className="shrink py-2.5">
        {message}
      </Text>
      {action && (
        <Button variant="link" label={action.label} onPress={handleActionPress} className="pl-2" />
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted off screen, where a screen reader could still reach it.
const TOAST_RENDERERS = {
  success: ({ isVisible, text1, props }) =>
    isVisible && (
      <ToastCard icon={CircleCheck} color="green" message={text1} action={props.action} />
    ),
  error: ({ isVisible, text1 }) =>
    isVisible && <ToastCard icon={CircleAlert} color="destructive" message={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const { isMotionReduced } = useAppTheme();
  return (
    <Toast
      config={TOAST_RENDERERS}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}
