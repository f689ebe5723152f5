import EyeOff from 'lucide-react-native/icons/eye-off';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { Platform } from 'react-native';

import { TitledCard } from '@/components/ui/cards/TitledCard';
import { DividedList } from '@/components/ui/layout/DividedList';
import { IconRow } from '@/components/ui/rows/IconRow';

const LOCK_FEATURES = [
  {
    icon: LockKeyhole,
    hue: 'blue',
    title: 'Locks when you leave',
    subtitle: 'Even if it’s only for a moment.',
  },
  {
    icon: EyeOff,
    hue: 'teal',
    title: 'Hides your screen',
    subtitle:
      Platform.OS === 'android'
        ? 'Nothing shows when you switch apps. Screenshots are blocked too.'
        : 'Nothing shows when you switch apps.',
  },
  {
    icon: LifeBuoy,
    hue: 'green',
    title: 'Help is never locked',
    subtitle: 'Get help opens without your PIN.',
  },
];

export function LockFeaturesCard() {
  return (
    <TitledCard title="How it works">
      <DividedList>
        {LOCK_FEATURES.map((feature) => (
          <IconRow key={feature.title} {...feature} />
        ))}
      </DividedList>
    </TitledCard>
  );
}
