import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { ArticleCover } from '@/components/carers/ArticleCover';
import { SupportLinksMenuRow } from '@/components/carers/SupportLinksMenuRow';
import { NotFoundScreen } from '@/components/errors/NotFoundScreen';
import { SourceList } from '@/components/learn/SourceList';
import { HeaderButton } from '@/components/navigation/HeaderButton';
import { Screen } from '@/components/navigation/Screen';
import { Card } from '@/components/ui/cards/Card';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { BulletList } from '@/components/ui/text/BulletList';
import { Footnote } from '@/components/ui/text/Footnote';
import { Heading } from '@/components/ui/text/Heading';
import { Paragraphs } from '@/components/ui/text/Paragraphs';
import { Text } from '@/components/ui/text/Text';
import { EDUCATION_NOTICE } from '@/constants/notices';
import { useCopyText } from '@/hooks/carers/useCopyText';
import { findCarerArticle, formatArticleText } from '@/lib/carers';

function ArticleSection({ section }) {
  return (
    <View className="gap-2.5 py-1.5">
      <Heading variant="heading">{section.heading}</Heading>
      <Paragraphs paragraphs={section.paragraphs} />
      {section.bullets && (
        <Card>
          <BulletList items={section.bullets} />
        </Card>
      )}
    </View>
  );
}

export default function CarerArticleRoute() {
  const { id } = useLocalSearchParams();
  const copyText = useCopyText();
  const article = findCarerArticle(id);
  if (!article) {
    return <NotFoundScreen />;
  }

  return (
    <Screen
      headerRight={
        <HeaderButton
          label="Copy"
          aria-label="Copy article"
          onPress={() => copyText(formatArticleText(article))}
        />
      }
    >
      <ScrollBody>
        <ArticleCover articleId={article.id} height={130} />
        <Heading level={1} variant="title">
          {article.title}
        </Heading>
        <Text variant="reading" color="muted-foreground">
          {article.summary}
        </Text>
        {article.sections.map((section) => (
          <ArticleSection key={section.heading} section={section} />
        ))}
        <SupportLinksMenuRow />
        <SourceList sourceIds={article.sourceIds} />
        <Footnote>{EDUCATION_NOTICE}</Footnote>
      </ScrollBody>
    </Screen>
  );
}
