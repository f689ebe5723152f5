import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { Callout } from '@/components/ui/cards/Callout';
import { BulletList } from '@/components/ui/text/BulletList';

const REINSTALL_STEPS = [
  'Delete Alcove from this phone. This also deletes everything you saved in it.',
  'Install Alcove again. It will open without asking for a PIN.',
  'If you have an export file, you can restore your things from it.',
];

export function ReinstallSteps() {
  return (
    <Callout hue="amber" icon={RotateCcw} title="How to start again">
      <BulletList isOrdered variant="body" items={REINSTALL_STEPS} />
    </Callout>
  );
}
