import { TabScreen } from '@/components/navigation/TabScreen';
import { QueryBoundary } from '@/components/ui/feedback/QueryBoundary';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { EstimateWidget } from '@/components/widgets/EstimateWidget';
import { GreetingWidget } from '@/components/widgets/GreetingWidget';
import { MoodWidget } from '@/components/widgets/MoodWidget';
import { ReadNextWidget } from '@/components/widgets/ReadNextWidget';
import { RoutinesWidget } from '@/components/widgets/RoutinesWidget';
import { useCharacter } from '@/hooks/character/useCharacter';
import { useHasActivity } from '@/hooks/home/useHasActivity';
import { useReadGuideIds } from '@/hooks/learn/useGuideProgress';
import { useDailyProgress } from '@/hooks/routines/useDailyProgress';

export default function HomeRoute() {
  const characterQuery = useCharacter();
  const activityQuery = useHasActivity();
  const progressQuery = useDailyProgress();
  const readGuideIdsQuery = useReadGuideIds();

  return (
    <TabScreen title="Home">
      <ScrollBody>
        <QueryBoundary queries={[characterQuery, activityQuery, progressQuery, readGuideIdsQuery]}>
          {(character, hasActivity, progress, readGuideIds) => (
            <>
              <GreetingWidget character={character} />
              {!hasActivity && <ReadNextWidget readGuideIds={readGuideIds} isFirstUse />}
              <MoodWidget />
              <EstimateWidget />
              <RoutinesWidget progress={progress} />
              {hasActivity && <ReadNextWidget readGuideIds={readGuideIds} />}
            </>
          )}
        </QueryBoundary>
      </ScrollBody>
    </TabScreen>
  );
}
