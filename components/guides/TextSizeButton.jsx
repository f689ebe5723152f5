import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import { useState } from 'react';

import { TextSizeControl } from '@/components/settings/TextSizeControl';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { BottomSheet } from '@/components/ui/overlays/BottomSheet';

export function TextSizeButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        label="Change text size"
        icon={ALargeSmall}
        size={28}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title="Make it easy to read" onClose={() => setIsOpen(false)}>
          <TextSizeControl />
        </BottomSheet>
      )}
    </>
  );
}
