import { useEffect } from 'react';

import { closeLockForm } from '@/components/navigation/routeActions';
import { Screen } from '@/components/navigation/Screen';
import { CloseButton } from '@/components/ui/buttons/CloseButton';
import { hideToast } from '@/components/ui/feedback/toast';

export function LockFormScreen({ title, children }) {
  // On a small screen, the previous route's toast would cover the keypad.
  useEffect(() => {
    hideToast();
  }, []);

  return (
    <Screen title={title} headerLeft={<CloseButton onPress={closeLockForm} />}>
      {children}
    </Screen>
  );
}
