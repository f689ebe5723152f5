import FolderOpen from 'lucide-react-native/icons/folder-open';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { View } from 'react-native';

import { ScreenFooter } from '@/components/navigation/ScreenFooter';
import { SceneCard } from '@/components/ui/cards/SceneCard';
import { TitledCard } from '@/components/ui/cards/TitledCard';
import { DividedList } from '@/components/ui/layout/DividedList';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { IconRow } from '@/components/ui/rows/IconRow';
import { Footnote } from '@/components/ui/text/Footnote';

const STEPS = [
  {
    icon: Share,
    hue: 'green',
    title: '1. Make the file',
    subtitle: 'On your old phone, open Alcove’s Settings and tap Export data.',
  },
  {
    icon: Smartphone,
    hue: 'purple',
    title: '2. Save it on this phone',
    subtitle: 'Anyone with the file can read it, so only send it to yourself.',
  },
  {
    icon: FolderOpen,
    hue: 'amber',
    title: '3. Choose it here',
    subtitle: 'You’ll see what’s inside before anything changes.',
  },
];

export function RestoreInstructions({ pickerButton }) {
  return (
    <>
      <ScrollBody>
        <SceneCard
          scene="archive"
          hue="teal"
          title="Bring your things back"
          message="Use a file that you exported from Alcove, on this phone or another one."
        />
        <TitledCard title="Moving to a new phone">
          <DividedList>
            {STEPS.map((step) => (
              <IconRow key={step.title} {...step} />
            ))}
          </DividedList>
        </TitledCard>
        <Footnote>Restoring replaces what’s in Alcove now.</Footnote>
      </ScrollBody>
      <ScreenFooter>
        <View className="flex-1">{pickerButton}</View>
      </ScreenFooter>
    </>
  );
}
