import { router } from 'expo-router';

import { Screen } from '@/components/navigation/Screen';
import { TaskList } from '@/components/study/TaskList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { QueryBoundary } from '@/components/ui/QueryBoundary';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useTasks } from '@/hooks/study/useTasks';

function openTaskForm() {
  router.navigate('/forms/study-task');
}

function EmptyPlanner() {
  return (
    <ScrollBody>
      <EmptyState
        scene="planner"
        title="Nothing planned yet"
        message="Write homework down here, so you don’t have to keep it all in your head."
      >
        <Button label="Add a task" onPress={openTaskForm} />
      </EmptyState>
    </ScrollBody>
  );
}

export default function PlannerRoute() {
  const { query, loadNextPage } = useTasks();
  return (
    <Screen title="Planner">
      <QueryBoundary queries={[query]}>
        {(tasks) =>
          tasks.length === 0 ? (
            <EmptyPlanner />
          ) : (
            <>
              <TaskList tasks={tasks} onEndReached={loadNextPage} />
              <FloatingAddButton label="Add a task" onPress={openTaskForm} />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
