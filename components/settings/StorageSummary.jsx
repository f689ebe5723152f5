import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { RowGroup } from '@/components/ui/RowGroup';
import { RowLabel } from '@/components/ui/RowLabel';

const STORAGE_FACTS = [
  {
    icon: Smartphone,
    hue: 'blue',
    title: 'Saved on this phone',
    description:
      'Your periods, notes, moods, routines, tasks, questions, progress, character and settings.',
  },
  {
    icon: EyeOff,
    hue: 'green',
    title: 'Sent to nobody',
    description:
      'No account, adverts or tracking. Only a support website needs the internet, and only if you open it.',
  },
  {
    icon: CloudOff,
    hue: 'amber',
    title: 'Kept out of cloud backups',
    description:
      'A new or reset phone starts empty. To take your things with you, export them first.',
  },
  {
    icon: LockKeyhole,
    hue: 'purple',
    title: 'Yours to lock',
    description:
      'Anyone who can open Alcove can see what you save. If you set a PIN, it is scrambled and kept in the phone’s secure storage.',
  },
];

export function StorageSummary() {
  return (
    <RowGroup>
      {STORAGE_FACTS.map(({ icon, hue, title, description }) => (
        <View key={title} accessible className="flex-row gap-3 px-4 py-3">
          <IconTile icon={icon} hue={hue} />
          <RowLabel title={title} subtitle={description} />
        </View>
      ))}
    </RowGroup>
  );
}
