import * as repository from '@/db/repositories/guideProgress';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';

const GUIDE_PROGRESS_KEY = ['guideProgress'];

export function useReadGuideIds() {
  return useDatabaseQuery([...GUIDE_PROGRESS_KEY, 'readIds'], repository.listReadGuideIds);
}

/** Returns `undefined` until the progress has loaded. */
export function useIsGuideRead(guideId) {
  return useReadGuideIds().data?.includes(guideId);
}

export function useSetGuideRead() {
  return useDatabaseMutation(GUIDE_PROGRESS_KEY, repository.setGuideRead);
}
