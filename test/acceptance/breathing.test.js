import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/actions';
import { advanceTime } from '@/test/deviceEvents';
import { createFakeAdapters } from '@/test/fakes/createFakeAdapters';
import { renderApp } from '@/test/renderApp';

describe('acceptance check 8: offline breathing', () => {
  it('runs a breathing session to its end with no connection', async () => {
    const adapters = await createFakeAdapters();
    adapters.links.isOnline = false;
    await renderApp({ url: '/feelings', adapters });

    await pressButton(/Take a slow breath/);
    await pressButton('Start');
    await advanceTime(70_000);

    expect(screen.getByText('You took 5 slow breaths.')).toBeOnTheScreen();
  });
});
