import { CoverPanel } from '@/components/learn/CoverPanel';
import { ScenePanel } from '@/components/ui/cards/ScenePanel';
import { CARER_ARTICLE_COVERS } from '@/constants/carers';
import { mergeClassNames } from '@/lib/classNames';

export function ArticleCover({ articleId, height, className }) {
  const { guideId, scene, hue } = CARER_ARTICLE_COVERS[articleId];
  if (guideId) {
    return (
      <CoverPanel
        guideId={guideId}
        coverHeight={height}
        className={mergeClassNames('rounded-card', className)}
      />
    );
  }
  return <ScenePanel scene={scene} hue={hue} sceneHeight={height} className={className} />;
}
