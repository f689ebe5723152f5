import { openRoutineItemForm } from '@/components/routines/navigation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import ROUTINE_SUGGESTIONS from '@/content/routineSuggestions.json';
import { usePopulateRoutine } from '@/hooks/routines/useRoutineItems';
import { useAsyncAction } from '@/hooks/useAsyncAction';

const EMPTY_STATES = {
  morning: {
    scene: 'checklist',
    title: 'Start the day your way',
    message: 'List a few small things that help you feel ready for the day.',
  },
  evening: {
    scene: 'checklist',
    title: 'Wind down for bed',
    message: 'List a few small things that help you feel calm and sleepy.',
  },
  period_day: {
    scene: 'calendar',
    title: 'Extra care for period days',
    message: 'List what helps you feel comfy and prepared when you have your period.',
  },
  weekly: {
    scene: 'planner',
    title: 'Just once a week',
    message: 'List the things that matter but don’t need doing every single day.',
  },
};

export function EmptyRoutine({ kind }) {
  const populateRoutine = usePopulateRoutine();
  const [addSuggestions] = useAsyncAction(() =>
    populateRoutine({ routineId: kind, labels: ROUTINE_SUGGESTIONS[kind] }),
  );

  return (
    <ScrollBody>
      <EmptyState {...EMPTY_STATES[kind]}>
        <Button label="Add suggested" onPress={addSuggestions} />
        <Button
          label="Add my own"
          variant="secondary"
          onPress={() => openRoutineItemForm({ kind })}
        />
      </EmptyState>
    </ScrollBody>
  );
}
