import { router } from 'expo-router';

/** Returns to the previous route, or to the root route if there is none. */
export function goBack() {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
