import Quote from 'lucide-react-native/icons/quote';

import { Callout } from '@/components/ui/cards/Callout';
import { Text } from '@/components/ui/text/Text';

export function SuggestedPhrase({ phrase }) {
  return (
    <Callout hue="blue" icon={Quote} title="You could say">
      <Text variant="reading">“{phrase}”</Text>
    </Callout>
  );
}
