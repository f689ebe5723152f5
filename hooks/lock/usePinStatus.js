import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/context/AdaptersContext';
import { getPinStatus, verifyPin } from '@/db/repositories/lockSecrets';
import { useAppState } from '@/hooks/useAppState';

const PIN_STATUS_KEY = ['pinStatus'];
const COUNTDOWN_INTERVAL_MS = 500;

/** A query for `{ isCredentialMissing, failureCount, lockoutSeconds }`. It polls during a lockout. */
export function usePinStatus() {
  const adapters = useAdapters();
  const appState = useAppState();

  return useQuery({
    queryKey: PIN_STATUS_KEY,
    queryFn: () => getPinStatus(adapters, Date.now()),
    // The Keychain rejects reads while the phone itself is locked.
    enabled: appState === 'active',
    staleTime: 0,
    gcTime: 0,
    retryOnMount: false,
    refetchInterval: ({ state }) => state.data?.lockoutSeconds > 0 && COUNTDOWN_INTERVAL_MS,
  });
}

/** Returns an async function that resolves to whether a PIN is accepted, once the status is current. */
export function useVerifyPin() {
  const adapters = useAdapters();
  const queryClient = useQueryClient();

  const { mutateAsync } = useMutation({
    mutationFn: (pin) => verifyPin(adapters, pin, Date.now()),
    onSettled: () => queryClient.invalidateQueries({ queryKey: PIN_STATUS_KEY }),
  });
  return mutateAsync;
}
