import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '@/components/errors/NotFoundScreen';
import { GuideReader } from '@/components/guides/GuideReader';
import { TextSizeButton } from '@/components/guides/TextSizeButton';
import { Screen } from '@/components/navigation/Screen';
import { findGuide } from '@/content/guides';

export default function GuideRoute() {
  const { id } = useLocalSearchParams();
  const guide = findGuide(id);
  if (!guide) {
    return <NotFoundScreen />;
  }
  return (
    <Screen headerRight={<TextSizeButton />}>
      <GuideReader key={guide.id} guide={guide} />
    </Screen>
  );
}
