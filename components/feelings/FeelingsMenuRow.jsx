import { router } from 'expo-router';
import CloudSun from 'lucide-react-native/icons/cloud-sun';

import { MenuRow } from '@/components/ui/rows/MenuRow';
import { useHasCheckIn } from '@/hooks/feelings/useCheckIns';
import { useCurrentDate } from '@/hooks/useCurrentDate';

export function FeelingsMenuRow() {
  const today = useCurrentDate();
  const { data: hasCheckIn } = useHasCheckIn(today);
  return (
    <MenuRow
      icon={CloudSun}
      hue="blue"
      title="Feelings"
      subtitle={hasCheckIn ? 'You checked in today' : 'Check-ins, affirmations, breathing'}
      onPress={() => router.navigate('/feelings')}
    />
  );
}
