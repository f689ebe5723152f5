import { useQuery } from '@tanstack/react-query';

import { useAdapters } from '@/context/AdaptersContext';
import { useAppState } from '@/hooks/useAppState';

/** Returns 'face', 'fingerprint' or `null`. It rechecks the enrolment on each return to the app. */
export function useBiometricType() {
  const { biometrics } = useAdapters();
  const appState = useAppState();

  const { data = null } = useQuery({
    queryKey: ['biometricType'],
    queryFn: () => biometrics.getEnrolledType(),
    enabled: appState === 'active',
    staleTime: 0,
    gcTime: 0,
  });
  return data;
}
