import { GetHelpButton } from '@/components/navigation/GetHelpButton';
import { Screen } from '@/components/navigation/Screen';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';

export function RecoveryScreen({ headerLeft = null, onGetHelp, children }) {
  return (
    <Screen headerLeft={headerLeft} headerRight={<GetHelpButton onPress={onGetHelp} />}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
