import { createFakeAdapters } from '@/test/fakes/createFakeAdapters';
import { launchApp } from '@/test/renderApp';

/** Launches the app on a database that rejects every statement. */
export async function renderFatalErrorScreen() {
  const adapters = await createFakeAdapters();
  adapters.sqlite.failStatements(/./);
  await launchApp(adapters);
}
