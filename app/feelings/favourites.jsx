import { router } from 'expo-router';

import { AffirmationCard } from '@/components/feelings/AffirmationCard';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { QueryBoundary } from '@/components/ui/feedback/QueryBoundary';
import { ListBody } from '@/components/ui/layout/ListBody';
import { useFavouriteIds } from '@/hooks/feelings/useFavouriteAffirmations';
import { listAffirmationsByIds } from '@/lib/feelings/affirmations';

function EmptyFavourites() {
  return (
    <EmptyState
      scene="favourites"
      title="No favourites yet"
      message="Tap the heart on words that help. They’ll be here when you need them."
    >
      <Button label="Browse affirmations" onPress={() => router.dismissTo('/feelings')} />
    </EmptyState>
  );
}

function FavouriteList({ affirmations }) {
  return (
    <ListBody
      data={affirmations}
      renderItem={({ item, index }) => (
        <AffirmationCard
          affirmation={item}
          index={index}
          totalCount={affirmations.length}
          isFavourite
        />
      )}
      ListEmptyComponent={EmptyFavourites}
    />
  );
}

export default function FavouriteAffirmationsRoute() {
  const favouriteIdsQuery = useFavouriteIds();
  return (
    <Screen title="Favourites">
      <QueryBoundary queries={[favouriteIdsQuery]}>
        {(favouriteIds) => <FavouriteList affirmations={listAffirmationsByIds(favouriteIds)} />}
      </QueryBoundary>
    </Screen>
  );
}
