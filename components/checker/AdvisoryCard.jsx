import MessageCircle from 'lucide-react-native/icons/message-circle';

import { openCheckerAnswer } from '@/components/navigation/routeActions';
import { Callout } from '@/components/ui/cards/Callout';
import { Text } from '@/components/ui/text/Text';

export function AdvisoryCard({ message, checkerId }) {
  return (
    <Callout
      hue="amber"
      icon={MessageCircle}
      title="Worth a chat"
      action={{ label: 'See what to do', onPress: () => openCheckerAnswer(checkerId) }}
    >
      <Text>{message}</Text>
    </Callout>
  );
}
