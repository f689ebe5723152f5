import { keepPreviousData } from '@tanstack/react-query';

import * as repository from '@/db/repositories/dayLogs';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

const DAY_LOGS_KEY = ['dayLogs'];

/** `options` are passed to `useQuery`. */
export function useDayLogs(range, options) {
  return useDatabaseQuery(
    [...DAY_LOGS_KEY, 'inRange', range],
    (sql) => repository.listDayLogs(sql, range),
    { placeholderData: keepPreviousData, ...options },
  );
}

/** Selects only the dates, so that an edit to a stored log does not render the caller again. */
export function useDayLogDates(range) {
  return useDayLogs(range, { select: (dayLogs) => dayLogs.map((dayLog) => dayLog.date) });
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
