import { Text } from '@/components/ui/text/Text';

/** A word inside reading text. With the link role, a screen reader can focus it on its own. */
export function GlossaryLink({ text, onPress }) {
  return (
    <Text
      role="link"
      variant="reading"
      color="primary"
      onPress={onPress}
      className="underline decoration-dotted"
    >
      {text}
    </Text>
  );
}
