import { useState } from 'react';
import { View } from 'react-native';

import { LockScreen } from '@/components/lock/LockScreen';
import { PrivacyOverlay } from '@/components/lock/PrivacyOverlay';
import { HiddenByLockContext } from '@/context/HiddenByLockContext';
import { useAutoLock } from '@/hooks/lock/useAutoLock';
import { useOrphanedSecretCleanup } from '@/hooks/lock/useOrphanedSecretCleanup';
import { useScreenPrivacy } from '@/hooks/lock/useScreenPrivacy';
import { useIsLocked } from '@/stores/lockStore';
import { useSettingsStore } from '@/stores/settingsStore';

// A hardware keyboard can focus and click a view that takes no touches.
function stopPropagation(event) {
  event.stopPropagation();
}

/**
 * Mounts `children` on the first unlock. After that it only hides them, so that drafts and scroll
 * positions survive. `display: none` can destroy the native views and their scroll positions.
 */
function PrivateContent({ isLocked, children }) {
  const [hasUnlocked, setHasUnlocked] = useState(!isLocked);
  if (!isLocked && !hasUnlocked) {
    setHasUnlocked(true);
  }

  return (
    <View
      aria-hidden={isLocked}
      collapsable={false}
      onClickCapture={isLocked ? stopPropagation : undefined}
      className={isLocked ? 'pointer-events-none invisible flex-1' : 'flex-1'}
    >
      <HiddenByLockContext value={isLocked}>{hasUnlocked && children}</HiddenByLockContext>
    </View>
  );
}

/** Shows the lock screen in place of `children` while the app is locked. */
export function LockGate({ children }) {
  const isLockEnabled = useSettingsStore((settings) => settings.lockEnabled);
  const isLocked = useIsLocked();

  useAutoLock();
  useOrphanedSecretCleanup();
  useScreenPrivacy(isLockEnabled);

  return (
    <>
      <PrivateContent isLocked={isLocked}>{children}</PrivateContent>
      {isLocked && (
        <View className="absolute inset-0 bg-background">
          <LockScreen />
        </View>
      )}
      {isLockEnabled && <PrivacyOverlay />}
    </>
  );
}
