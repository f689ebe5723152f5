import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { useState } from 'react';

import { TextSizeControl } from '@/components/settings/TextSizeControl';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { BottomSheet } from '@/components/ui/overlays/BottomSheet';

export function TextSizeButton() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        label="Change text size"
        icon={ALargeSmall}
        size={28}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title="Make it easy to read" onClose={() => setIsSheetOpen(false)}>
          <TextSizeControl />
        </BottomSheet>
      )}
    </>
  );
}
