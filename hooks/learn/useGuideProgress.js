import * as repository from '@/db/repositories/guideProgress';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

const GUIDE_PROGRESS_KEY = ['guideProgress'];

export function useReadGuideIds() {
  return useDatabaseQuery([...GUIDE_PROGRESS_KEY, 'readIds'], repository.listReadGuideIds);
}

export function useSetGuideRead() {
  return useDatabaseMutation(GUIDE_PROGRESS_KEY, repository.setGuideRead);
}
