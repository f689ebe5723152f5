import ListChecks from 'lucide-react-native/icons/list-checks';

import { openRoutines } from '@/components/routines/navigation';
import { MenuRow } from '@/components/ui/MenuRow';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { TitledCard } from '@/components/ui/TitledCard';
import { ROUTINE_LABELS } from '@/constants/routines';

function formatRoutineProgress({ kind, doneCount, totalCount }) {
  return `${ROUTINE_LABELS[kind]} ${doneCount} of ${totalCount}`;
}

function ProgressRow({ doneCount, totalCount, routines, nextItem }) {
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
      title={nextItem ? `Next: ${nextItem.label}` : 'All done for today'}
      subtitle={routines.map(formatRoutineProgress).join(' · ')}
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
        <ProgressRow {...progress} />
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
