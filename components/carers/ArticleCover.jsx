import { Scene } from '@/components/illustrations/scenes/Scene';
import { CoverPanel } from '@/components/learn/CoverPanel';
import { Card } from '@/components/ui/cards/Card';
import { CARER_ARTICLE_COVERS } from '@/constants/carers';
import { mergeClassNames } from '@/lib/classNames';

export function ArticleCover({ articleId, height, className }) {
  const { guideId, sceneName, hue } = CARER_ARTICLE_COVERS[articleId];
  if (guideId) {
    return (
      <CoverPanel
        guideId={guideId}
        coverHeight={height}
        className={mergeClassNames('rounded-card', className)}
      />
    );
  }
  return (
    <Card
      hue={hue}
      className={mergeClassNames('items-center justify-end overflow-hidden p-0', className)}
    >
      <Scene name={sceneName} hue={hue} height={height} />
    </Card>
  );
}
