// netinfo's own JavaScript runs here. jest-expo mocks only its native module.

import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import { NativeModules } from 'react-native';

import { closeBrowser, openLink } from '@/adapters/links';
import { SimulatedError } from '@/test/SimulatedError';

jest.mock('expo-web-browser', () => ({ dismissBrowser: jest.fn(), openBrowserAsync: jest.fn() }));

const SUPPORT_URL = 'https://helpline.example/';
const FIVE_MINUTES_MS = 300_000;

const { getCurrentState } = NativeModules.RNCNetInfo;

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(async () => ({ status: 204 }));
  // iOS reports no `isInternetReachable`, which is what makes netinfo poll by default.
  getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  openBrowserAsync.mockReset().mockResolvedValue({ type: 'opened' });
});

describe('openLink', () => {
  it('sends no request in five idle minutes after opening a link', async () => {
    await openLink(SUPPORT_URL);

    await jest.advanceTimersByTimeAsync(FIVE_MINUTES_MS);

    expect(globalThis.fetch).not.toHaveBeenCalled();
  });

  it('opens the URL without a separate Android task', async () => {
    await openLink(SUPPORT_URL);

    expect(openBrowserAsync).toHaveBeenCalledWith(SUPPORT_URL, { createTask: false });
  });

  it.each(['opened', 'cancel', 'dismiss', 'locked'])(
    'treats the browser result %s as opened',
    async (type) => {
      openBrowserAsync.mockResolvedValue({ type });

      expect(await openLink(SUPPORT_URL)).toBe('opened');
    },
  );

  it('resolves to offline without opening the browser when disconnected', async () => {
    getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });

    expect(await openLink(SUPPORT_URL)).toBe('offline');
    expect(openBrowserAsync).not.toHaveBeenCalled();
  });

  it('reads connectivity again on each call', async () => {
    getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });
    await openLink(SUPPORT_URL);
    getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

    expect(await openLink(SUPPORT_URL)).toBe('opened');
  });

  it('opens the browser when disconnected if skipConnectivityCheck is set', async () => {
    getCurrentState.mockResolvedValue({ type: 'unknown', isConnected: false });

    expect(await openLink(SUPPORT_URL, { skipConnectivityCheck: true })).toBe('opened');
  });

  it('resolves to offline when the browser fails to open', async () => {
    openBrowserAsync.mockRejectedValue(new SimulatedError('No matching browser activity'));

    expect(await openLink(SUPPORT_URL)).toBe('offline');
  });
});

describe('closeBrowser', () => {
  it('resolves when no browser is open', async () => {
    dismissBrowser.mockRejectedValue(new SimulatedError('No browser is open'));

    await expect(closeBrowser()).resolves.toBeUndefined();
  });
});
