import { openTaskForm } from '@/components/navigation/routeActions';
import { CheckableCard } from '@/components/ui/cards/CheckableCard';
import { showToast } from '@/components/ui/feedback/toast';
import { createDeleteItem, createEditItem } from '@/components/ui/overlays/OverflowMenu';
import { useDeleteTask, useSetTaskDone } from '@/hooks/study/useTasks';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDeleteAction } from '@/hooks/useDeleteAction';
import { useHapticPulse } from '@/hooks/useHapticPulse';
import { formatTaskDetails } from '@/lib/study/planner';

export function TaskCard({ task, today }) {
  const { id, title, done } = task;
  const setTaskDone = useSetTaskDone();
  const deleteTask = useDeleteTask();
  const playHapticPulse = useHapticPulse();

  const [reopenTask] = useAsyncAction(() => setTaskDone({ id, done: false }));
  const [completeTask] = useAsyncAction(async () => {
    await setTaskDone({ id, done: true });
    playHapticPulse();
    // The card moves to the last group, which can be off screen.
    showToast('Task done', { label: 'Undo', onPress: reopenTask });
  });
  const confirmAndDelete = useDeleteAction({
    title: 'Delete this task?',
    successMessage: 'Task deleted',
    onDelete: () => deleteTask(id),
  });

  return (
    <CheckableCard
      title={title}
      subtitle={formatTaskDetails(task, today)}
      isChecked={done}
      onToggle={done ? reopenTask : completeTask}
      menuItems={[createEditItem(() => openTaskForm({ id })), createDeleteItem(confirmAndDelete)]}
    />
  );
}
