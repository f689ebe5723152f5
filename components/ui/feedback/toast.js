import { Keyboard } from 'react-native';
import Toast from 'react-native-toast-message';

import { announceMessage } from '@/components/ui/feedback/announcements';
import { runWhenUnlocked } from '@/stores/lockStore';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 8000;

/** `action` is an optional `{ label, onPress }`. */
export function showToast(message, action) {
  announceMessage(message);
  Toast.show({
    type: 'success',
    text1: message,
    props: { action },
    visibilityTime: action ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

/** Waits for the app to be unlocked, so that the toast cannot expire behind the lock screen. */
export function showErrorToast(message) {
  runWhenUnlocked(() => {
    // On Android, the keyboard would cover the toast.
    Keyboard.dismiss();
    announceMessage(message);
    Toast.show({ type: 'error', text1: message, visibilityTime: LONG_DURATION_MS });
  });
}

export function hideToast() {
  Toast.hide();
}
