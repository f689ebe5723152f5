import { Scene } from '@/components/illustrations/scenes/Scene';
import { Card } from '@/components/ui/cards/Card';
import { mergeClassNames } from '@/lib/classNames';

/** A Scene, aligned to the bottom edge of a card in `hue`. Other props go to Card. */
export function ScenePanel({ scene, hue, sceneHeight, className, ...props }) {
  return (
    <Card
      hue={hue}
      className={mergeClassNames('items-center justify-end overflow-hidden p-0', className)}
      {...props}
    >
      <Scene name={scene} hue={hue} height={sceneHeight} />
    </Card>
  );
}
