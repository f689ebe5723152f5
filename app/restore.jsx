import { RestoreFlow } from '@/components/data/RestoreFlow';
import { Screen } from '@/components/navigation/Screen';

export default function RestoreRoute() {
  return (
    <Screen title="Restore">
      <RestoreFlow />
    </Screen>
  );
}
