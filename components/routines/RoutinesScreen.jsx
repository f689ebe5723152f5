import { useState } from 'react';

import { HeaderButton } from '@/components/navigation/HeaderButton';
import { Screen } from '@/components/navigation/Screen';
import { ScreenToolbar } from '@/components/navigation/ScreenToolbar';
import { EmptyRoutine } from '@/components/routines/EmptyRoutine';
import { RoutineChecklist } from '@/components/routines/RoutineChecklist';
import { SortableRoutineList } from '@/components/routines/SortableRoutineList';
import { QueryBoundary } from '@/components/ui/feedback/QueryBoundary';
import { ChipBar } from '@/components/ui/inputs/ChipBar';
import { SegmentedControl } from '@/components/ui/inputs/SegmentedControl';
import { ROUTINE_LABELS } from '@/constants/routines';
import { useRoutineItems } from '@/hooks/routines/useRoutineItems';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { filterItemsByKind } from '@/lib/routines';

const KIND_OPTIONS = Object.entries(ROUTINE_LABELS).map(([value, label]) => ({ value, label }));

function KindPicker(props) {
  const isCompactLayout = useIsCompactLayout();
  return (
    <ScreenToolbar>
      {isCompactLayout ? (
        <ChipBar label="Routine" labels={ROUTINE_LABELS} {...props} />
      ) : (
        <SegmentedControl label="Routine" options={KIND_OPTIONS} {...props} />
      )}
    </ScreenToolbar>
  );
}

export function RoutinesScreen({ initialKind }) {
  const [kind, setKind] = useState(initialKind);
  const [isReordering, setIsReordering] = useState(false);
  const today = useCurrentDate();
  const itemsQuery = useRoutineItems(today);
  const items = filterItemsByKind(itemsQuery.data ?? [], kind);

  function selectKind(selectedKind) {
    setKind(selectedKind);
    setIsReordering(false);
  }

  function renderRoutine() {
    if (items.length === 0) {
      return <EmptyRoutine key={kind} kind={kind} />;
    }
    if (isReordering) {
      return <SortableRoutineList items={items} />;
    }
    return <RoutineChecklist key={kind} kind={kind} items={items} date={today} />;
  }

  const reorderButton = items.length > 1 && (
    <HeaderButton
      label={isReordering ? 'Done' : 'Reorder'}
      onPress={() => setIsReordering(!isReordering)}
    />
  );

  return (
    <Screen title="Routines" headerRight={reorderButton}>
      <KindPicker value={kind} onChange={selectKind} />
      <QueryBoundary queries={[itemsQuery]}>{renderRoutine}</QueryBoundary>
    </Screen>
  );
}
