import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icons/Icon';
import { Text } from '@/components/ui/text/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** Shows and announces `message`. Renders nothing without one. */
export function ErrorMessage({ message }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" className="flex-row items-center gap-2">
      <Icon icon={CircleAlert} color="destructive" size={18} />
      <Text variant="caption" weight="medium" color="destructive" className="shrink">
        {message}
      </Text>
    </View>
  );
}
