import ListChecks from 'lucide-react-native/icons/list-checks';

import { openRoutines } from '@/components/navigation/routeActions';
import { TitledCard } from '@/components/ui/cards/TitledCard';
import { ProgressRing } from '@/components/ui/indicators/ProgressRing';
import { MenuRow } from '@/components/ui/rows/MenuRow';
import { ROUTINE_LABELS } from '@/constants/routines';
import { useSettingsStore } from '@/stores/settingsStore';

function formatRoutineProgress({ kind, doneCount, totalCount }) {
  return `${ROUTINE_LABELS[kind]} ${doneCount} of ${totalCount}`;
}

// With the estimate switched off, Home still counts the period-day routine but does not name it.
function useVisibleRoutines(routines) {
  const isPeriodVisible = useSettingsStore((settings) => settings.showEstimateOnHome);
  return routines.filter(({ kind }) => isPeriodVisible || kind !== 'period_day');
}

function formatTitle({ doneCount, totalCount, nextItem }, visibleRoutines) {
  if (nextItem === null) {
    return 'All done for today';
  }
  const isNextItemVisible = visibleRoutines.some(({ kind }) => kind === nextItem.routineId);
  return isNextItemVisible ? `Next: ${nextItem.label}` : `${totalCount - doneCount} left to do`;
}

function ProgressRow({ progress }) {
  const { doneCount, totalCount, routines, nextItem } = progress;
  const visibleRoutines = useVisibleRoutines(routines);

  return (
    <MenuRow
      leading={
        <ProgressRing
          value={doneCount}
          total={totalCount}
          label={`${doneCount} of ${totalCount} done today`}
          size={56}
          textVariant="caption"
        />
      }
      title={formatTitle(progress, visibleRoutines)}
      subtitle={visibleRoutines.map(formatRoutineProgress).join(' · ')}
      onPress={() => openRoutines(nextItem?.routineId)}
      className="py-3"
    />
  );
}

/** `progress` is the data of `useDailyProgress`. */
export function RoutinesWidget({ progress }) {
  return (
    <TitledCard title="Today’s routines">
      {progress.totalCount > 0 ? (
        <ProgressRow progress={progress} />
      ) : (
        <MenuRow
          icon={ListChecks}
          hue="green"
          title="Make a routine"
          subtitle="Small ways to look after yourself"
          onPress={() => openRoutines()}
          className="py-4"
        />
      )}
    </TitledCard>
  );
}
