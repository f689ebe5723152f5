import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton, pressControl } from '@/test/actions';
import { finishQuiz } from '@/test/actions/quiz';
import { advanceTime } from '@/test/deviceEvents';
import { createFakeAdapters } from '@/test/fakes/createFakeAdapters';
import { renderApp } from '@/test/renderApp';
import { SimulatedError } from '@/test/SimulatedError';

const OFFLINE_MESSAGE = 'You’re offline — this link needs the internet.';

/** Opens Childline's website with `linksState` applied to the links fake, and returns that fake. */
async function openSupportLink(linksState) {
  const { links } = await renderApp({ url: '/carers/support' });
  Object.assign(links, linksState);
  await pressControl('link', 'Open website: Childline');
  if (Platform.OS === 'android') {
    await pressButton('Open website');
  }
  return links;
}

async function renderOfflineApp(url) {
  globalThis.fetch = jest.fn().mockRejectedValue(new SimulatedError('Network request failed'));
  const adapters = await createFakeAdapters();
  adapters.links.isOnline = false;
  await renderApp({ url, adapters });
}

describe('acceptance check 8: offline features', () => {
  it('shows the text of a guide', async () => {
    await renderOfflineApp('/learn');

    await pressButton(/What is puberty/);

    expect(screen.getByText(/^Puberty is the time when/)).toBeOnTheScreen();
  });

  it('makes no network request for a guide', async () => {
    await renderOfflineApp('/learn');

    await pressButton(/What is puberty/);

    expect(globalThis.fetch).not.toHaveBeenCalled();
  });

  it('runs a quiz to its score', async () => {
    await renderOfflineApp('/quiz');
    await pressButton('Start mixed quiz');

    await finishQuiz({ score: 10 });

    expect(screen.getByText('10/10')).toBeOnTheScreen();
  });

  it('runs a breathing session to its end', async () => {
    await renderOfflineApp('/feelings');
    await pressButton(/Take a slow breath/);

    await pressButton('Start');
    await advanceTime(70_000);

    expect(screen.getByText('You took 5 slow breaths.')).toBeOnTheScreen();
  });
});

describe('acceptance check 8: offline support links', () => {
  it('opens a support link when online', async () => {
    const links = await openSupportLink({ isOnline: true });

    expect(links.openedUrls).toEqual(['https://www.childline.org.uk/']);
  });

  it('shows the offline message when offline', async () => {
    await openSupportLink({ isOnline: false });

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  it('opens the link on Try anyway', async () => {
    const links = await openSupportLink({ isOnline: false });

    await pressButton('Try anyway');

    expect(links.openedUrls).toEqual(['https://www.childline.org.uk/']);
  });

  it('opens nothing when the offline message is dismissed', async () => {
    const links = await openSupportLink({ isOnline: false });

    await pressButton('Not now');

    expect(links.openedUrls).toEqual([]);
  });

  it('shows the offline message again when Try anyway finds no browser', async () => {
    await openSupportLink({ isOnline: false, hasBrowser: false });

    await pressButton('Try anyway');

    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });
});
