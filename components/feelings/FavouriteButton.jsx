import Heart from 'lucide-react-native/icons/heart';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { showToast } from '@/components/ui/feedback/toast';
import { useSetFavourite } from '@/hooks/feelings/useFavouriteAffirmations';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useHapticPulse } from '@/hooks/useHapticPulse';

/** Other props go to IconButton. */
export function FavouriteButton({ affirmationId, isFavourite, ...props }) {
  const setFavourite = useSetFavourite();
  const playHapticPulse = useHapticPulse();

  const [addFavourite] = useAsyncAction(async () => {
    await setFavourite({ affirmationId, isFavourite: true });
    playHapticPulse();
  });
  const [removeFavourite] = useAsyncAction(async () => {
    await setFavourite({ affirmationId, isFavourite: false });
    showToast('Favourite removed', { label: 'Undo', onPress: addFavourite });
  });

  return (
    <IconButton
      role="checkbox"
      aria-checked={isFavourite}
      label="Favourite"
      icon={Heart}
      size={26}
      isFilled={isFavourite}
      onPress={isFavourite ? removeFavourite : addFavourite}
      {...props}
    />
  );
}
