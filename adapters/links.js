import NetInfo from '@react-native-community/netinfo';
import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

// By default, netinfo polls a Google URL on iOS. This must run before any other netinfo call.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Opens `url` in the in-app browser. Resolves to 'opened' (on iOS, once the browser closes), or to
 * 'offline' if the device is disconnected or the browser fails to open.
 */
export async function openLink(url, { skipConnectivityCheck = false } = {}) {
  try {
    if (!skipConnectivityCheck && (await NetInfo.refresh()).isConnected === false) {
      return 'offline';
    }
    // `createTask: false` keeps the page out of Android's recent apps.
    await openBrowserAsync(url, { createTask: false });
    return 'opened';
  } catch {
    return 'offline';
  }
}

/** Closes the iOS in-app browser, which is presented above every view of the app. */
export async function closeBrowser() {
  if (Platform.OS === 'ios') {
    // The call rejects when no browser is open, which is the required end state.
    await dismissBrowser().catch(() => {});
  }
}
