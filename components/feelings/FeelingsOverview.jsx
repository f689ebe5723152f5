import { AffirmationCarousel } from '@/components/feelings/AffirmationCarousel';
import { LowMoodAdvisory } from '@/components/feelings/LowMoodAdvisory';
import { RecentMoodsCard } from '@/components/feelings/RecentMoodsCard';
import { QueryBoundary } from '@/components/ui/feedback/QueryBoundary';
import { useRecentDailyMoods } from '@/hooks/feelings/useCheckIns';
import { useFavouriteIds } from '@/hooks/feelings/useFavouriteAffirmations';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { listAffirmationsFromDate } from '@/lib/feelings/affirmations';
import { hasPersistentLowMood } from '@/lib/feelings/moods';

// The queries are here and not in the route, so that their results do not render the whole screen.
export function FeelingsOverview() {
  const today = useCurrentDate();
  const dailyMoodsQuery = useRecentDailyMoods(today);
  const favouriteIdsQuery = useFavouriteIds();

  return (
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
  );
}
