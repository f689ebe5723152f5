import * as repository from '@/db/repositories/moodCheckIns';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { calculateDailyMoods, getRecentRange } from '@/lib/feelings/moods';

const CHECK_INS_KEY = ['moodCheckIns'];

export function useCheckIns() {
  return usePagedQuery([...CHECK_INS_KEY, 'list'], repository.listCheckIns);
}

/** The query's data is the result of `calculateDailyMoods` for the range that ends on `today`. */
export function useRecentDailyMoods(today) {
  return useDatabaseQuery([...CHECK_INS_KEY, 'recent', today], async (sql) => {
    const range = getRecentRange(today);
    return calculateDailyMoods(await repository.listMoodsInRange(sql, range), range);
  });
}

export function useHasCheckIn(date) {
  return useDatabaseQuery([...CHECK_INS_KEY, 'exists', date], (sql) =>
    repository.hasCheckInOnDate(sql, date),
  );
}

export function useAddCheckIn() {
  return useDatabaseMutation(CHECK_INS_KEY, repository.addCheckIn);
}

export function useDeleteCheckIn() {
  return useDatabaseMutation(CHECK_INS_KEY, repository.deleteCheckIn);
}
