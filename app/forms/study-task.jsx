import { useLocalSearchParams } from 'expo-router';

import { FormLoader } from '@/components/form/FormLoader';
import { TaskForm } from '@/components/study/TaskForm';
import { useTask } from '@/hooks/study/useTasks';
import { dateSchema } from '@/schemas/fields';

export default function StudyTaskFormRoute() {
  const { id = null, due } = useLocalSearchParams();
  const taskQuery = useTask(id);
  const initialDueDate = dateSchema.safeParse(due).data ?? null;

  return (
    <FormLoader queries={[taskQuery]}>
      {(task) => <TaskForm task={task} initialDueDate={initialDueDate} />}
    </FormLoader>
  );
}
