import Eye from 'lucide-react-native/icons/eye';

import { ExportButton } from '@/components/data/ExportButton';
import { ExportContentsCard } from '@/components/data/ExportContentsCard';
import { Screen } from '@/components/navigation/Screen';
import { Callout } from '@/components/ui/cards/Callout';
import { SceneCard } from '@/components/ui/cards/SceneCard';
import { QueryBoundary } from '@/components/ui/feedback/QueryBoundary';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { Text } from '@/components/ui/text/Text';
import { useRecordCounts } from '@/hooks/data/useExport';

export default function ExportRoute() {
  const recordCountsQuery = useRecordCounts();
  return (
    <Screen title="Export">
      <ScrollBody>
        <SceneCard
          scene="archive"
          hue="teal"
          title="Keep a copy of your things"
          message="A new or reset phone starts empty. This file is how you bring everything with you."
        />
        <Callout hue="amber" icon={Eye} title="Anyone with the file can read it">
          <Text>
            That means your notes too. A PIN doesn’t lock the file, so keep it somewhere private.
          </Text>
        </Callout>
        <ExportButton />
        <QueryBoundary queries={[recordCountsQuery]}>
          {(recordCounts) => <ExportContentsCard recordCounts={recordCounts} />}
        </QueryBoundary>
      </ScrollBody>
    </Screen>
  );
}
