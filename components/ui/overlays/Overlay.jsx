import { Portal } from '@rn-primitives/portal';
import { useEffect, useId } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { hideToast } from '@/components/ui/feedback/toast';
import { Backdrop } from '@/components/ui/overlays/Backdrop';
import { useIsHiddenByLock } from '@/context/HiddenByLockContext';
import { registerOverlay } from '@/stores/overlayStore';

/**
 * Draws `children` over a backdrop in the portal host. A native Modal would draw above the app lock.
 * `children` receive the host's React context, not that of the calling route.
 */
export function Overlay({ onBackdropPress, children }) {
  const portalName = useId();
  const isHiddenByLock = useIsHiddenByLock();
  useEffect(() => registerOverlay(), []);
  // Toasts draw above overlays so that errors stay visible. An earlier toast would cover a button.
  useEffect(() => hideToast(), []);

  // Mounted dialog content would take Android's back button and screen reader focus from the lock
  // screen. The component that opened it keeps its state, so it reappears on unlock.
  if (isHiddenByLock) {
    return null;
  }

  return (
    <Portal name={portalName}>
      <View key={portalName} style={StyleSheet.absoluteFill}>
        <Backdrop onPress={onBackdropPress} />
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          {children}
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, pointerEvents: 'box-none' } });
