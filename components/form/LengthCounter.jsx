import { Text } from '@/components/ui/text/Text';

export function LengthCounter({ text, maxLength }) {
  const isOverLimit = text.length > maxLength;
  return (
    <Text
      variant="caption"
      weight={isOverLimit ? 'bold' : 'regular'}
      color={isOverLimit ? 'destructive' : 'muted-foreground'}
    >
      {text.length} / {maxLength}
    </Text>
  );
}
