import { Stack, useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/errors/NotFoundScreen';
import { MythDeckScreen } from '@/components/myths/MythDeckScreen';
import MYTHS from '@/content/myths.json';

// From iOS 26, a right swipe anywhere would otherwise go back instead of moving the card.
const SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export default function MythsRoute() {
  const { mythId = MYTHS[0].id } = useLocalSearchParams();
  const initialIndex = MYTHS.findIndex((myth) => myth.id === mythId);

  if (initialIndex === -1) {
    return <NotFoundScreen />;
  }
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <MythDeckScreen key={mythId} initialIndex={initialIndex} />
    </>
  );
}
