import { router } from 'expo-router';

import { ArticleCover } from '@/components/carers/ArticleCover';
import { Section } from '@/components/ui/layout/Section';
import { MenuRow } from '@/components/ui/rows/MenuRow';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { findCarerArticle } from '@/lib/carers';

function ArticleRow({ articleId }) {
  const { title, summary } = findCarerArticle(articleId);
  const isCompactLayout = useIsCompactLayout();
  return (
    <MenuRow
      leading={
        isCompactLayout ? null : (
          <ArticleCover articleId={articleId} height={62} className="h-[68px] w-[68px]" />
        )
      }
      title={title}
      subtitle={summary}
      onPress={() => router.navigate(`/carers/articles/${articleId}`)}
      className="py-3.5"
    />
  );
}

export function ArticleGroup({ group }) {
  return (
    <Section title={group.title}>
      <RowGroup>
        {group.articleIds.map((articleId) => (
          <ArticleRow key={articleId} articleId={articleId} />
        ))}
      </RowGroup>
    </Section>
  );
}
