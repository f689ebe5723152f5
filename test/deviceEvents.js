import { act } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';

const appStateListeners = new Set();
const backListeners = new Set();

function subscribeListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

export function installDeviceEvents() {
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => subscribeListener(appStateListeners, listener);
  BackHandler.addEventListener = (_, listener) => subscribeListener(backListeners, listener);
}

/** Advances the clock, running every timer that becomes due. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Sets the clock to a local time such as '2026-03-01T09:00', without running timers. */
export function setSystemTime(localTime) {
  jest.setSystemTime(new Date(localTime));
}

/** `state` is 'active', 'inactive' or 'background'. */
export async function setAppState(state) {
  await act(async () => {
    AppState.currentState = state;
    [...appStateListeners].forEach((listener) => listener(state));
  });
}

export async function backgroundAndResumeApp() {
  await setAppState('background');
  await setAppState('active');
}

/** Sets the clock to `localTime` while the app is in the background. */
export async function resumeAppAt(localTime) {
  await setAppState('background');
  setSystemTime(localTime);
  await setAppState('active');
}

/** Calls the back handlers as Android does: the newest first, until one returns true. */
export async function pressHardwareBack() {
  await act(async () => {
    [...backListeners].reverse().some((listener) => listener());
  });
}
