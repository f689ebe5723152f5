import { View } from 'react-native';

import { GuideCard } from '@/components/learn/GuideCard';
import { LearnMenu } from '@/components/learn/LearnMenu';
import { Button } from '@/components/ui/buttons/Button';
import { ErrorMessage } from '@/components/ui/feedback/ErrorMessage';
import { ListBody } from '@/components/ui/layout/ListBody';
import { Heading } from '@/components/ui/text/Heading';
import { Text } from '@/components/ui/text/Text';
import { GUIDE_GROUP_LABELS } from '@/constants/guides';
import { GUIDES } from '@/content/guides';
import { useReadGuideIds } from '@/hooks/learn/useGuideProgress';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { buildGuideRows } from '@/lib/learn/guideRows';

const ROWS_PER_BATCH = 3;

// There is no QueryBoundary, because the guides must stay available if their progress fails to load.
function ReadCount() {
  const { data: readGuideIds, isPending, isError, refetch } = useReadGuideIds();
  if (isPending) {
    return null;
  }
  if (isError) {
    return (
      <View className="w-full flex-row flex-wrap items-center justify-between gap-x-3">
        <ErrorMessage message="Couldn’t load what you’ve read." />
        <Button variant="link" label="Try again" onPress={() => refetch()} />
      </View>
    );
  }

  const readGuides = GUIDES.filter((guide) => readGuideIds.includes(guide.id));
  return (
    <Text variant="caption" color="muted-foreground">
      {readGuides.length} of {GUIDES.length} read
    </Text>
  );
}

function OverviewHeader() {
  return (
    <View className="gap-4">
      <LearnMenu />
      <View className="-mb-2.5 flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading variant="heading">Guides</Heading>
        <ReadCount />
      </View>
    </View>
  );
}

function renderGuideRow({ item: { group, isGroupStart, guides } }) {
  return (
    <View className="gap-2">
      {isGroupStart && (
        <Heading level={3} color="muted-foreground" className="pt-2">
          {GUIDE_GROUP_LABELS[group]}
        </Heading>
      )}
      <View className="flex-row gap-2.5">
        {guides.map((guide) => (
          <GuideCard key={guide.id} guide={guide} isFullWidth={guides.length === 1} />
        ))}
      </View>
    </View>
  );
}

export function LearnOverview() {
  const columnCount = useIsCompactLayout() ? 1 : 2;
  return (
    <ListBody
      data={buildGuideRows(GUIDES, columnCount)}
      renderItem={renderGuideRow}
      initialNumToRender={ROWS_PER_BATCH}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={OverviewHeader}
    />
  );
}
