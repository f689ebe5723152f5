import * as repository from '@/db/repositories/periods';
import { useCurrentDate } from '@/hooks/useCurrentDate';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { findPeriodOnDate } from '@/lib/tracker/periods';

const PERIODS_KEY = ['periods'];

export function usePeriods() {
  return useDatabaseQuery(PERIODS_KEY, repository.listPeriods);
}

export function useIsPeriodDay(date) {
  const today = useCurrentDate();
  return useDatabaseQuery(PERIODS_KEY, repository.listPeriods, {
    select: (periods) => findPeriodOnDate(date, periods, today) !== undefined,
  });
}

export function useSavePeriod() {
  return useDatabaseMutation(PERIODS_KEY, repository.savePeriod);
}

export function useDeletePeriod() {
  return useDatabaseMutation(PERIODS_KEY, repository.deletePeriod);
}
