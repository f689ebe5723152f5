import { notifyManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { AdaptersContext } from '@/context/AdaptersContext';
import { openDatabase } from '@/db/openDatabase';
import { insertRecords } from '@/db/records';
import { updateSettings } from '@/db/repositories/settings';
import { advanceTime, installDeviceEvents } from '@/test/deviceEvents';
import { createFakeAdapters } from '@/test/fakes/createFakeAdapters';

// Query results then arrive within the `act` scope of the event that caused them.
notifyManager.setScheduler((callback) => Promise.resolve().then(callback));

async function seedDatabase(sqlite, { settings, records }) {
  const database = await openDatabase(sqlite);
  await database.runTransaction(async (sql) => {
    await updateSettings(sql, { onboarded: true, ...settings });
    await insertRecords(sql, records);
  });
  await database.closeConnection();
}

export async function navigateTo(url) {
  await act(async () => router.navigate(url));
}

/** Starts the app on `adapters` as they are, then navigates from the root route to `url`. */
export async function launchApp(adapters, url = '/') {
  installDeviceEvents();
  renderRouter('./app', {
    wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  });
  await advanceTime(0);
  if (url !== '/') {
    await navigateTo(url);
  }
}

export async function quitApp() {
  await screen.unmountAsync();
}

export async function restartApp(adapters, url) {
  await quitApp();
  await launchApp(adapters, url);
}

/**
 * Renders the real routes over real SQLite at `url`, and returns the fake adapters.
 * `now` is a local time. `records` is `{ tableName: records }`. `settings.onboarded` defaults to true.
 */
export async function renderApp({
  url,
  now = '2026-03-18T09:00',
  settings = {},
  records = {},
  adapters,
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  const appAdapters = adapters ?? (await createFakeAdapters());
  await seedDatabase(appAdapters.sqlite, { settings, records });
  await launchApp(appAdapters, url);
  return appAdapters;
}
