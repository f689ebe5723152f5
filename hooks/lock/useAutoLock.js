import { useEffect } from 'react';

import { useBackgroundListener } from '@/hooks/lock/useBackgroundListener';
import { lockApp } from '@/stores/lockStore';

export function useAutoLock() {
  useBackgroundListener(lockApp);
  // The store outlives the React tree after a render error, or when Android destroys the activity.
  useEffect(() => lockApp, []);
}
