import { openRoutineItemForm } from '@/components/navigation/routeActions';
import { getAccessibilityActionProps } from '@/components/routines/moveActions';
import { CheckableCard } from '@/components/ui/cards/CheckableCard';
import { createDeleteItem, createEditItem } from '@/components/ui/overlays/OverflowMenu';
import { useDeleteRoutineItem, useSetRoutineItemDone } from '@/hooks/routines/useRoutineItems';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteAction } from '@/hooks/useDeleteAction';
import { useHapticPulse } from '@/hooks/useHapticPulse';

export function RoutineItemCard({ item, periodKey, moveActions }) {
  const { id, label, done } = item;
  const setRoutineItemDone = useSetRoutineItemDone();
  const deleteRoutineItem = useDeleteRoutineItem();
  const playHapticPulse = useHapticPulse();

  const [toggleDone] = useAsyncAction(async () => {
    await setRoutineItemDone({ id, periodKey, done: !done });
    if (!done) {
      playHapticPulse();
    }
  });
  const confirmAndDelete = useDeleteAction({
    title: 'Delete this item?',
    description: 'Its ticks will go too. You can’t undo this.',
    successMessage: 'Item deleted',
    onDelete: () => deleteRoutineItem(id),
  });

  return (
    <CheckableCard
      title={label}
      isChecked={done}
      onToggle={toggleDone}
      menuItems={[
        createEditItem(() => openRoutineItemForm({ id }), 'Rename'),
        ...moveActions,
        createDeleteItem(confirmAndDelete),
      ]}
      {...getAccessibilityActionProps(moveActions)}
    />
  );
}
