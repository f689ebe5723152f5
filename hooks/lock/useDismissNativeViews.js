import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useAdapters } from '@/context/AdaptersContext';

/** Closes the keyboard and the iOS in-app browser, which the system draws above the lock screen. */
export function useDismissNativeViews() {
  const { links } = useAdapters();

  useEffect(() => {
    links.closeBrowser();
    Keyboard.dismiss();
    // A field with `autoFocus` can still mount behind the lock screen.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [links]);
}
