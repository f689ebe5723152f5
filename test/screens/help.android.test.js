import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '@/test/actions';
import { renderFatalErrorScreen } from '@/test/actions/errors';
import { pressHardwareBack } from '@/test/deviceEvents';
import { renderApp } from '@/test/renderApp';

describe('browser history warning', () => {
  it('appears before a support link opens', async () => {
    const { links } = await renderApp({ url: '/help' });

    await pressControl('link', 'Open website: Childline');

    expect(screen.getByText(/may show in the browser’s history/)).toBeOnTheScreen();
    expect(links.openedUrls).toEqual([]);
  });

  it('opens nothing when cancelled', async () => {
    const { links } = await renderApp({ url: '/help' });
    await pressControl('link', 'Open website: Childline');

    await pressButton('Cancel');

    expect(links.openedUrls).toEqual([]);
  });
});

describe('hardware back button', () => {
  it('returns from Get help to the fatal error screen', async () => {
    await renderFatalErrorScreen();
    await pressButton('Get help');

    await pressHardwareBack();

    expect(screen.getByText('Alcove couldn’t open')).toBeOnTheScreen();
  });

  it('closes the country sheet without leaving Get help', async () => {
    await renderFatalErrorScreen();
    await pressButton('Get help');
    await pressButton(/Country for helplines/);

    await pressHardwareBack();

    expect(screen.getByText('Call 999')).toBeOnTheScreen();
  });

  it('closes the teacher card without leaving Get help', async () => {
    await renderApp({ url: '/help' });
    await pressButton('Help at school');
    await pressButton('Show a card to a teacher');

    await pressHardwareBack();

    expect(screen.getByText('My period just started')).toBeOnTheScreen();
  });
});
