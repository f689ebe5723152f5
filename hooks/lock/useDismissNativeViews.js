import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useAdapters } from '@/context/AdaptersContext';

/**
 * The system draws the keyboard, the iOS in-app browser and the iOS share sheet above the lock screen.
 * This closes the first two. The share sheet cannot be closed from code, so it loses its file instead.
 */
export function useDismissNativeViews() {
  const { files, links } = useAdapters();

  useEffect(() => {
    files.revokeSharedFile().catch(console.error);
    links.closeBrowser();
    Keyboard.dismiss();
    // A field with `autoFocus` can still mount behind the lock screen.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [files, links]);
}
