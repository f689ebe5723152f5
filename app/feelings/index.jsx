import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { BreathingMenuRow } from '@/components/breathing/BreathingMenuRow';
import { AffirmationCarousel } from '@/components/feelings/AffirmationCarousel';
import { CheckInButtons } from '@/components/feelings/CheckInButtons';
import { LowMoodAdvisory } from '@/components/feelings/LowMoodAdvisory';
import { MoodPromptCard } from '@/components/feelings/MoodPromptCard';
import { RecentMoodsCard } from '@/components/feelings/RecentMoodsCard';
import { openHelp } from '@/components/navigation/routeActions';
import { Screen } from '@/components/navigation/Screen';
import { QueryBoundary } from '@/components/ui/feedback/QueryBoundary';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { MenuRow } from '@/components/ui/rows/MenuRow';
import { Footnote } from '@/components/ui/text/Footnote';
import { VISIBILITY_NOTICE } from '@/constants/notices';
import { useRecentDailyMoods } from '@/hooks/feelings/useCheckIns';
import { useFavouriteIds } from '@/hooks/feelings/useFavouriteAffirmations';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { listAffirmationsFromDate } from '@/lib/feelings/affirmations';
import { hasPersistentLowMood } from '@/lib/feelings/moods';

export default function FeelingsRoute() {
  const today = useCurrentDate();
  const dailyMoodsQuery = useRecentDailyMoods(today);
  const favouriteIdsQuery = useFavouriteIds();

  return (
    <Screen title="Feelings">
      <ScrollBody>
        <MoodPromptCard>
          <CheckInButtons />
        </MoodPromptCard>
        <QueryBoundary queries={[dailyMoodsQuery, favouriteIdsQuery]}>
          {(dailyMoods, favouriteIds) => (
            <>
              {hasPersistentLowMood(dailyMoods) && <LowMoodAdvisory />}
              <RecentMoodsCard dailyMoods={dailyMoods} today={today} />
              <AffirmationCarousel
                affirmations={listAffirmationsFromDate(today)}
                favouriteIds={favouriteIds}
              />
            </>
          )}
        </QueryBoundary>
        <BreathingMenuRow />
        <MenuRow
          icon={LifeBuoy}
          hue="orange"
          title="I need to talk to someone"
          onPress={openHelp}
        />
        <Footnote>{VISIBILITY_NOTICE}</Footnote>
      </ScrollBody>
    </Screen>
  );
}
