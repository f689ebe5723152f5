import { useLocalSearchParams } from 'expo-router';

import { CheckerAnswer } from '@/components/checker/CheckerAnswer';
import { NotFoundScreen } from '@/components/errors/NotFoundScreen';
import { GetHelpButton } from '@/components/navigation/GetHelpButton';
import { Screen } from '@/components/navigation/Screen';
import { findCheckerItem } from '@/content/checker';

export default function CheckerAnswerRoute() {
  const { id } = useLocalSearchParams();
  const item = findCheckerItem(id);
  if (!item) {
    return <NotFoundScreen />;
  }
  return (
    <Screen title="Is it normal?" headerRight={<GetHelpButton />}>
      <CheckerAnswer item={item} />
    </Screen>
  );
}
