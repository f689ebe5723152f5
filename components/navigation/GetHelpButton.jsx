import { router } from 'expo-router';

import { HeaderButton } from '@/components/navigation/HeaderButton';

export function GetHelpButton() {
  return <HeaderButton label="Get help" onPress={() => router.navigate('/help')} />;
}
