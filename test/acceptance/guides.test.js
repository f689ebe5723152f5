import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/actions';
import { createFakeAdapters } from '@/test/fakes/createFakeAdapters';
import { renderApp } from '@/test/renderApp';
import { SimulatedError } from '@/test/SimulatedError';

async function openGuideOffline() {
  globalThis.fetch = jest.fn().mockRejectedValue(new SimulatedError('Network request failed'));
  const adapters = await createFakeAdapters();
  adapters.links.isOnline = false;
  await renderApp({ url: '/learn', adapters });
  await pressButton(/What is puberty/);
}

describe('acceptance check 8: offline guides', () => {
  it('shows the text of a guide', async () => {
    await openGuideOffline();

    expect(screen.getByText(/^Puberty is the time when/)).toBeOnTheScreen();
  });

  it('makes no network request', async () => {
    await openGuideOffline();

    expect(globalThis.fetch).not.toHaveBeenCalled();
  });
});
