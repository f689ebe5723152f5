import { useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { ConfirmationContext } from '@/context/ConfirmationContext';

export function ConfirmationProvider({ children }) {
  const [request, setRequest] = useState(null);

  const requestConfirmation = useCallback((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...options, resolve }));
  }, []);

  // A request that a newer one replaces must resolve, or its caller's action stays pending forever.
  useEffect(() => () => request?.resolve(null), [request]);

  function resolveConfirmation(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {request && (
        <Dialog
          title={request.title}
          description={request.description}
          onClose={() => resolveConfirmation(null)}
        >
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'destructive' : 'primary'}
            onPress={() => resolveConfirmation(true)}
          />
          <Button
            label={request.cancelLabel ?? 'Cancel'}
            variant="secondary"
            onPress={() => resolveConfirmation(false)}
          />
        </Dialog>
      )}
    </ConfirmationContext>
  );
}
