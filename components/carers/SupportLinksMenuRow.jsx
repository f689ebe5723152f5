import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { MenuRow } from '@/components/ui/rows/MenuRow';

export function SupportLinksMenuRow() {
  return (
    <MenuRow
      icon={LifeBuoy}
      hue="green"
      title="Support links"
      subtitle="Helplines and websites"
      onPress={() => router.navigate('/carers/support')}
    />
  );
}
