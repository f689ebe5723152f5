import { Scene } from '@/components/illustrations/scenes/Scene';
import { Card } from '@/components/ui/cards/Card';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';

/** A screen's introduction, above a Scene aligned to the card's bottom edge. */
export function SceneCard({ scene, hue, title, message }) {
  return (
    <Card hue={hue} className="items-center gap-1 pb-0 pt-5">
      <Heading variant="heading" className="text-center">
        {title}
      </Heading>
      <Text className="text-center">{message}</Text>
      <Scene name={scene} hue={hue} height={120} />
    </Card>
  );
}
