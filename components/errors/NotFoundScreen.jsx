import { router } from 'expo-router';

import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';

export function NotFoundScreen() {
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          scene="signpost"
          title="That page isn’t here"
          message="Let’s get you back to somewhere you know."
        >
          <Button label="Go to Home" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
