import { router } from 'expo-router';

import { Screen } from '@/components/navigation/Screen';
import { CloseButton } from '@/components/ui/buttons/CloseButton';

/** Unlike `goBack`, this is idempotent: the user can close a form while its save is pending. */
export function closeLockForm() {
  router.dismissTo('/settings/lock');
}

export function LockFormScreen({ title, children }) {
  return (
    <Screen title={title} headerLeft={<CloseButton onPress={closeLockForm} />}>
      {children}
    </Screen>
  );
}
