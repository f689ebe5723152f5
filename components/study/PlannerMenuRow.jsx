import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import { MenuRow } from '@/components/ui/rows/MenuRow';
import { useOpenTaskCounts } from '@/hooks/study/useTasks';
import { formatCount } from '@/lib/format';

function formatTaskCounts({ openCount, dueCount }) {
  if (openCount === 0) {
    return 'Homework and things to remember';
  }
  const openText = formatCount(openCount, 'task');
  return dueCount > 0 ? `${openText} · ${dueCount} due this week` : `${openText} to do`;
}

export function PlannerMenuRow() {
  const { data: taskCounts } = useOpenTaskCounts();
  return (
    <MenuRow
      icon={NotebookPen}
      hue="blue"
      title="Planner"
      subtitle={taskCounts && formatTaskCounts(taskCounts)}
      onPress={() => router.navigate('/study/planner')}
    />
  );
}
