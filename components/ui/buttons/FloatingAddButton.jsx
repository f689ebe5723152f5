import Plus from 'lucide-react-native/icons/plus';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { FLOATING_SHADOW, SCREEN_PADDING } from '@/constants/theme';

export function FloatingAddButton({ label, onPress }) {
  const insets = useSafeAreaInsets();
  return (
    <IconButton
      label={label}
      icon={Plus}
      color="primary-foreground"
      size={28}
      onPress={onPress}
      className="absolute right-5 h-14 w-14 bg-primary"
      style={{ bottom: insets.bottom + SCREEN_PADDING, boxShadow: FLOATING_SHADOW }}
    />
  );
}
