import { Text } from '@/components/ui/text/Text';

/** Reading text. The parent sets the gap between paragraphs. */
export function Paragraphs({ paragraphs }) {
  return paragraphs.map((paragraph) => (
    <Text key={paragraph} variant="reading">
      {paragraph}
    </Text>
  ));
}
