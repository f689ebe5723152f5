import { AccessibilityInfo } from 'react-native';

import { getIsLocked } from '@/stores/lockStore';

/** For event handlers and timers. `message` may be private, so it is dropped while the app is locked. */
export function announceMessage(message) {
  if (!getIsLocked()) {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
