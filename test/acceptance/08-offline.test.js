import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton, pressControl } from '@/test/actions';
import { renderApp } from '@/test/renderApp';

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
