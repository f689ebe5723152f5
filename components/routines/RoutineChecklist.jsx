import { openRoutineItemForm } from '@/components/navigation/routeActions';
import { createMoveActions } from '@/components/routines/moveActions';
import { RoutineItemCard } from '@/components/routines/RoutineItemCard';
import { RoutineProgressCard } from '@/components/routines/RoutineProgressCard';
import { FloatingAddButton } from '@/components/ui/buttons/FloatingAddButton';
import { ListBody } from '@/components/ui/layout/ListBody';
import { useMoveRoutineItem } from '@/hooks/routines/useMoveRoutineItem';
import { getPeriodKey } from '@/lib/routines';

export function RoutineChecklist({ kind, items, date }) {
  const { moveRoutineItem } = useMoveRoutineItem(items);
  const periodKey = getPeriodKey(kind, date);

  return (
    <>
      <ListBody
        hasFloatingButton
        data={items}
        renderItem={({ item, index }) => (
          <RoutineItemCard
            item={item}
            periodKey={periodKey}
            moveActions={createMoveActions(index, items.length, moveRoutineItem)}
          />
        )}
        ListHeaderComponent={<RoutineProgressCard kind={kind} items={items} />}
      />
      <FloatingAddButton label="Add an item" onPress={() => openRoutineItemForm({ kind })} />
    </>
  );
}
