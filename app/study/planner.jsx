import { openTaskForm } from '@/components/navigation/routeActions';
import { Screen } from '@/components/navigation/Screen';
import { TaskList } from '@/components/study/TaskList';
import { Button } from '@/components/ui/buttons/Button';
import { FloatingAddButton } from '@/components/ui/buttons/FloatingAddButton';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { QueryBoundary } from '@/components/ui/feedback/QueryBoundary';
import { ScrollBody } from '@/components/ui/layout/ScrollBody';
import { useTasks, useUpcomingTaskCounts } from '@/hooks/study/useTasks';

function EmptyPlanner() {
  return (
    <ScrollBody>
      <EmptyState
        scene="planner"
        title="Nothing planned yet"
        message="Write homework down here, so you don’t have to keep it all in your head."
      >
        <Button label="Add a task" onPress={() => openTaskForm()} />
      </EmptyState>
    </ScrollBody>
  );
}

export default function PlannerRoute() {
  const { query: tasksQuery, loadNextPage } = useTasks();
  const taskCountsQuery = useUpcomingTaskCounts();

  return (
    <Screen title="Planner">
      <QueryBoundary queries={[tasksQuery, taskCountsQuery]}>
        {(tasks, dailyTaskCounts) =>
          tasks.length === 0 ? (
            <EmptyPlanner />
          ) : (
            <>
              <TaskList
                tasks={tasks}
                dailyTaskCounts={dailyTaskCounts}
                onEndReached={loadNextPage}
              />
              <FloatingAddButton label="Add a task" onPress={() => openTaskForm()} />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
