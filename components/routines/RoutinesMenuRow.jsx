import ListChecks from 'lucide-react-native/icons/list-checks';

import { openRoutines } from '@/components/navigation/routeActions';
import { MenuRow } from '@/components/ui/rows/MenuRow';
import { useDailyProgress } from '@/hooks/routines/useDailyProgress';

export function RoutinesMenuRow() {
  const { data: progress } = useDailyProgress();
  return (
    <MenuRow
      icon={ListChecks}
      hue="green"
      title="Routines"
      subtitle={
        progress?.totalCount > 0
          ? `${progress.doneCount} of ${progress.totalCount} done today`
          : 'Checklists for your day and week'
      }
      onPress={() => openRoutines(progress?.nextItem?.routineId)}
    />
  );
}
