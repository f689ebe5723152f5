import { keepPreviousData } from '@tanstack/react-query';

import * as repository from '@/db/repositories/studyTasks';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { countTasksByDate, getUpcomingRange, getWeekRange } from '@/lib/study/planner';
import { useSettingsStore } from '@/stores/settingsStore';

const TASKS_KEY = ['studyTasks'];

export function useTasks() {
  return usePagedQuery([...TASKS_KEY, 'list'], repository.listTasks);
}

/** The query's data is `null` if `id` is `null` or matches no task. */
export function useTask(id) {
  return useDatabaseQuery([...TASKS_KEY, 'byId', id], (sql) => repository.getTask(sql, id));
}

/** The query's data is `{ openCount, dueCount }`, where `dueCount` covers the current week. */
export function useOpenTaskCounts() {
  const weekStart = useSettingsStore((settings) => settings.weekStart);
  const weekRange = getWeekRange(useCurrentDate(), weekStart);
  return useDatabaseQuery([...TASKS_KEY, 'openCounts', weekRange], (sql) =>
    repository.countOpenTasks(sql, weekRange),
  );
}

/** The query's data is the result of `countTasksByDate` for the range that starts today. */
export function useUpcomingTaskCounts() {
  const range = getUpcomingRange(useCurrentDate());
  return useDatabaseQuery(
    [...TASKS_KEY, 'upcomingCounts', range],
    async (sql) => countTasksByDate(await repository.listOpenDueDates(sql, range), range),
    { placeholderData: keepPreviousData },
  );
}

export function useAddTask() {
  return useDatabaseMutation(TASKS_KEY, repository.addTask);
}

export function useUpdateTask() {
  return useDatabaseMutation(TASKS_KEY, repository.updateTask);
}

export function useSetTaskDone() {
  return useDatabaseMutation(TASKS_KEY, repository.setTaskDone);
}

export function useDeleteTask() {
  return useDatabaseMutation(TASKS_KEY, repository.deleteTask);
}
