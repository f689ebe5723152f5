import Flag from 'lucide-react-native/icons/flag';

import { Callout } from '@/components/ui/cards/Callout';
import { Text } from '@/components/ui/text/Text';

const SENTENCE_SEPARATOR = /(?<=\.) /;

/** Shows each sentence of `escalation` as a paragraph, so that no warning sign is easy to skip. */
export function EscalationCallout({ escalation }) {
  return (
    <Callout hue="amber" icon={Flag} title="What to watch for">
      {escalation.split(SENTENCE_SEPARATOR).map((sentence) => (
        <Text key={sentence}>{sentence}</Text>
      ))}
    </Callout>
  );
}
