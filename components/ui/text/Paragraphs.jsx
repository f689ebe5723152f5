import { Text } from '@/components/ui/text/Text';

/** Reading text. The optional `renderText(paragraph)` returns inline content. The parent sets the gap. */
export function Paragraphs({ paragraphs, renderText }) {
  return paragraphs.map((paragraph) => (
    <Text key={paragraph} variant="reading">
      {renderText ? renderText(paragraph) : paragraph}
    </Text>
  ));
}
