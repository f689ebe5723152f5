import { keepPreviousData } from '@tanstack/react-query';

import * as repository from '@/db/repositories/dayLogs';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

const DAY_LOGS_KEY = ['dayLogs'];

export function useDayLogs(range) {
  return useDatabaseQuery(
    [...DAY_LOGS_KEY, 'inRange', range],
    (sql) => repository.listDayLogs(sql, range),
    { placeholderData: keepPreviousData },
  );
}

export function useDayLog(date) {
  return useDatabaseQuery([...DAY_LOGS_KEY, 'byDate', date], (sql) =>
    repository.getDayLog(sql, date),
  );
}

export function useSaveDayLog() {
  return useDatabaseMutation(DAY_LOGS_KEY, repository.saveDayLog);
}

export function useDeleteDayLog() {
  return useDatabaseMutation(DAY_LOGS_KEY, repository.deleteDayLog);
}
