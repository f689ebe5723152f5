import { listFavouriteIds, setFavourite } from '@/db/repositories/favouriteAffirmations';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

const FAVOURITES_KEY = ['favouriteAffirmations'];

export function useFavouriteIds() {
  return useDatabaseQuery(FAVOURITES_KEY, listFavouriteIds);
}

export function useSetFavourite() {
  return useDatabaseMutation(FAVOURITES_KEY, setFavourite);
}
