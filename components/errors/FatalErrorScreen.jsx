import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';

/** Replaces the whole app, so it uses neither the router nor the database. */
export function FatalErrorScreen({ title, message, onRetry }) {
  return (
    <Screen headerLeft={null}>
      <ScrollBody>
        <EmptyState scene="repair" title={title} message={message}>
          <Button label="Try again" onPress={onRetry} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
