import { useState } from 'react';

import { StandaloneHelpScreen } from '@/components/help/StandaloneHelpScreen';
import { Screen } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/buttons/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';

/** Replaces the whole app, so it uses neither the router nor the database. */
export function FatalErrorScreen({ title, message, onRetry }) {
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  if (isHelpOpen) {
    return <StandaloneHelpScreen onBack={() => setIsHelpOpen(false)} />;
  }
  return (
    <Screen headerLeft={null}>
      <ScrollBody>
        <EmptyState scene="repair" title={title} message={message}>
          <Button label="Try again" onPress={onRetry} />
          <Button label="Get help" variant="secondary" onPress={() => setIsHelpOpen(true)} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
