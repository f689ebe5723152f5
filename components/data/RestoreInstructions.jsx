import { View } from 'react-native';

import { ArchiveBanner } from '@/components/data/ArchiveBanner';
import { BulletList } from '@/components/ui/BulletList';
import { Footnote } from '@/components/ui/Footnote';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { TitledCard } from '@/components/ui/TitledCard';

const STEPS = [
  'On your old phone, open Settings in Alcove and export your data.',
  'Save the file on this phone.',
  'Choose it here, and check what’s inside.',
];

export function RestoreInstructions({ pickerButton }) {
  return (
    <ScrollBody>
      <ArchiveBanner
        title="Bring your things back"
        message="Use a file that you exported from Alcove, on this phone or another one."
      />
      <TitledCard title="Moving to a new phone">
        <View className="p-4">
          <BulletList items={STEPS} isOrdered variant="body" />
        </View>
      </TitledCard>
      {pickerButton}
      <Footnote>
        Restoring replaces what’s in Alcove now. Nothing changes until you say so.
      </Footnote>
    </ScrollBody>
  );
}
