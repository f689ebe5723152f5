import { ArticleGroup } from '@/components/carers/ArticleGroup';
import { CarersHeader } from '@/components/carers/CarersHeader';
import { Screen } from '@/components/navigation/Screen';
import { ListBody } from '@/components/ui/layout/ListBody';
import { Footnote } from '@/components/ui/text/Footnote';
import { CARER_ARTICLE_GROUPS } from '@/constants/carers';
import { EDUCATION_NOTICE } from '@/constants/notices';

export default function CarersRoute() {
  return (
    <Screen title="Parents & carers">
      <ListBody
        data={CARER_ARTICLE_GROUPS}
        keyExtractor={(group) => group.title}
        renderItem={({ item }) => <ArticleGroup group={item} />}
        initialNumToRender={1}
        ListHeaderComponent={CarersHeader}
        ListFooterComponent={<Footnote>{EDUCATION_NOTICE}</Footnote>}
      />
    </Screen>
  );
}
