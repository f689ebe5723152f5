import { closeLockForm } from '@/components/navigation/routeActions';
import { Screen } from '@/components/navigation/Screen';
import { CloseButton } from '@/components/ui/buttons/CloseButton';

export function LockFormScreen({ title, children }) {
  return (
    <Screen title={title} headerLeft={<CloseButton onPress={closeLockForm} />}>
      {children}
    </Screen>
  );
}
