import Quote from 'lucide-react-native/icons/quote';

import { Callout } from '@/components/ui/Callout';
import { Text } from '@/components/ui/Text';

export function SuggestedPhrase({ phrase }) {
  return (
    <Callout hue="blue" icon={Quote} title="You could say">
      <Text variant="reading">“{phrase}”</Text>
    </Callout>
  );
}
