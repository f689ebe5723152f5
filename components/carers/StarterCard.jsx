import Copy from 'lucide-react-native/icons/copy';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useCopyText } from '@/hooks/carers/useCopyText';

export function StarterCard({ text, hue }) {
  const copyText = useCopyText();
  return (
    <Card hue={hue} className="pb-1">
      <Text variant="reading" weight="medium">
        “{text}”
      </Text>
      <Button
        variant="link"
        icon={Copy}
        label="Copy"
        aria-label={`Copy: ${text}`}
        onPress={() => copyText(text)}
        className="self-end"
      />
    </Card>
  );
}
