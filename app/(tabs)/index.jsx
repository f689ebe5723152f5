import { TabScreen } from '@/components/navigation/TabScreen';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { EstimateWidget } from '@/components/widgets/EstimateWidget';
import { GreetingWidget } from '@/components/widgets/GreetingWidget';
import { MoodWidget } from '@/components/widgets/MoodWidget';
import { ReadNextWidget } from '@/components/widgets/ReadNextWidget';
import { RoutinesWidget } from '@/components/widgets/RoutinesWidget';
import { useCharacter } from '@/hooks/character/useCharacter';
import { useHasActivity } from '@/hooks/home/useHasActivity';

export default function HomeRoute() {
  const characterQuery = useCharacter();
  const activityQuery = useHasActivity();

  return (
    <TabScreen title="Home">
      <ScrollBody>
        <QueryBoundary queries={[characterQuery, activityQuery]}>
          {(character, hasActivity) => (
            <>
              <GreetingWidget character={character} />
              {!hasActivity && <ReadNextWidget isFirstUse />}
              <MoodWidget />
              <EstimateWidget />
              <RoutinesWidget />
              {hasActivity && <ReadNextWidget />}
            </>
          )}
        </QueryBoundary>
      </ScrollBody>
    </TabScreen>
  );
}
