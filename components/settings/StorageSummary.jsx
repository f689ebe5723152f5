import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { IconRow } from '@/components/ui/rows/IconRow';
import { RowGroup } from '@/components/ui/rows/RowGroup';

const STORAGE_FACTS = [
  {
    icon: Smartphone,
    hue: 'blue',
    title: 'Saved on this phone',
    subtitle:
      'Your periods, notes, moods, routines, tasks, questions, progress, character and settings.',
  },
  {
    icon: EyeOff,
    hue: 'green',
    title: 'Sent to nobody',
    subtitle:
      'No account, adverts or tracking. Only a support website needs the internet, and only if you open it.',
  },
  {
    icon: CloudOff,
    hue: 'amber',
    title: 'Kept out of cloud backups',
    subtitle: 'A new or reset phone starts empty. To take your things with you, export them first.',
  },
  {
    icon: LockKeyhole,
    hue: 'purple',
    title: 'Yours to lock',
    subtitle:
      'Anyone who can open Alcove can see what you save. If you set a PIN, it is scrambled and kept in the phone’s secure storage.',
  },
];

export function StorageSummary() {
  return (
    <RowGroup>
      {STORAGE_FACTS.map((fact) => (
        <IconRow key={fact.title} {...fact} />
      ))}
    </RowGroup>
  );
}
