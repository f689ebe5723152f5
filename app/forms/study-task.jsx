import { useLocalSearchParams } from 'expo-router';

import { FormLoader } from '@/components/form/FormLoader';
import { TaskForm } from '@/components/study/TaskForm';
import { useTask } from '@/hooks/study/useTasks';

export default function StudyTaskFormRoute() {
  const { id = null } = useLocalSearchParams();
  const taskQuery = useTask(id);
  return <FormLoader queries={[taskQuery]}>{(task) => <TaskForm task={task} />}</FormLoader>;
}
