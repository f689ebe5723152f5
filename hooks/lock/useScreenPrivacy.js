import { useEffect } from 'react';

import { useAdapters } from '@/context/AdaptersContext';

export function useScreenPrivacy(isEnabled) {
  const { screenPrivacy } = useAdapters();

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    screenPrivacy.enableProtection().catch(console.error);
    return () => {
      screenPrivacy.disableProtection().catch(console.error);
    };
  }, [screenPrivacy, isEnabled]);
}
