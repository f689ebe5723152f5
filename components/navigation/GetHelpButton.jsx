import { HeaderButton } from '@/components/navigation/HeaderButton';
import { openHelp } from '@/components/navigation/routeActions';

export function GetHelpButton({ onPress = openHelp }) {
  return <HeaderButton label="Get help" onPress={onPress} />;
}
