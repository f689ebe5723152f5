import MessageCircle from 'lucide-react-native/icons/message-circle';

import { openCheckerAnswer } from '@/components/navigation/routeActions';
import { Button } from '@/components/ui/buttons/Button';
import { Callout } from '@/components/ui/cards/Callout';
import { Text } from '@/components/ui/text/Text';

export function AdvisoryCard({ message, checkerId }) {
  return (
    <Callout hue="amber" icon={MessageCircle} title="Worth a chat">
      <Text>{message}</Text>
      <Button
        variant="inset"
        label="See what to do"
        className="mt-1"
        onPress={() => openCheckerAnswer(checkerId)}
      />
    </Callout>
  );
}
