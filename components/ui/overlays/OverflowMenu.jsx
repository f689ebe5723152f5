import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { Touchable } from '@/components/ui/buttons/Touchable';
import { Icon } from '@/components/ui/icons/Icon';
import { BottomSheet } from '@/components/ui/overlays/BottomSheet';
import { RowGroup } from '@/components/ui/rows/RowGroup';
import { Text } from '@/components/ui/text/Text';

export function createEditItem(onPress, label = 'Edit') {
  return { label, icon: Pencil, onPress };
}

export function createDeleteItem(onPress) {
  return { label: 'Delete', icon: Trash, color: 'destructive', onPress };
}

function MenuItem({ label, icon, color, onPress }) {
  return (
    <Touchable onPress={onPress} className="min-h-14 flex-row items-center gap-3 px-4">
      <Icon icon={icon} color={color} />
      <Text weight="medium" color={color} className="flex-1">
        {label}
      </Text>
    </Touchable>
  );
}

/** A button that opens a sheet of `items` (`[{ label, icon, color, onPress }]`) for `itemName`. */
export function OverflowMenu({ itemName, items }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectItem(item) {
    setIsSheetOpen(false);
    item.onPress();
  }

  return (
    <>
      <IconButton
        label={`Options for ${itemName}`}
        icon={EllipsisVertical}
        color="muted-foreground"
        size={20}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet title={itemName} onClose={() => setIsSheetOpen(false)}>
          <RowGroup>
            {items.map((item) => (
              <MenuItem key={item.label} {...item} onPress={() => selectItem(item)} />
            ))}
          </RowGroup>
        </BottomSheet>
      )}
    </>
  );
}
