import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { doublePressControl, pressButton, pressControl } from '@/test/actions';
import { renderApp, restartApp } from '@/test/renderApp';

const FIRST_TEXT = 'I can make a mistake and still be a good person.';
const SECOND_TEXT = 'I am much more than how I look.';

function renderCarousel() {
  return renderApp({ url: '/feelings', now: '2026-03-18T09:00' });
}

function renderFavourite(affirmationId) {
  return renderApp({
    url: '/feelings/favourites',
    records: { favouriteAffirmations: [{ affirmationId }] },
  });
}

async function swipeToSecondCard() {
  const firstCard = screen.getByText(FIRST_TEXT);
  const layout = { x: 0, y: 0, width: 750, height: 154 };
  await fireEventAsync.scroll(firstCard, {
    nativeEvent: {
      contentOffset: { x: 714, y: 0 },
      contentSize: { width: 42_000, height: 154 },
      layoutMeasurement: layout,
    },
  });
}

describe('affirmation carousel', () => {
  it('starts at the affirmation of the day', async () => {
    await renderCarousel();

    expect(screen.getByText(FIRST_TEXT)).toBeOnTheScreen();
  });

  it('hides inactive cards from screen readers', async () => {
    await renderCarousel();

    expect(screen.queryByText(SECOND_TEXT)).not.toBeOnTheScreen();
  });

  it('moves forward with a swipe', async () => {
    await renderCarousel();

    await swipeToSecondCard();

    expect(screen.getByText(SECOND_TEXT)).toBeOnTheScreen();
  });

  it('moves forward with the Next button', async () => {
    await renderCarousel();

    await pressButton('Next affirmation');

    expect(screen.getByText(SECOND_TEXT)).toBeOnTheScreen();
  });

  it('moves back with the Previous button', async () => {
    await renderCarousel();
    await pressButton('Next affirmation');

    await pressButton('Previous affirmation');

    expect(screen.getByText(FIRST_TEXT)).toBeOnTheScreen();
  });

  it('disables the Previous button on the first card', async () => {
    await renderCarousel();

    expect(screen.getByRole('button', { name: 'Previous affirmation' })).toBeDisabled();
  });

  it('announces the card that a button moves to', async () => {
    await renderCarousel();

    await pressButton('Next affirmation');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(SECOND_TEXT);
  });
});

describe('favourite affirmations', () => {
  it('shows the empty state when there is no favourite', async () => {
    await renderCarousel();

    await pressButton('Favourites');

    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });

  it('returns to the carousel from the empty state', async () => {
    await renderCarousel();
    await pressButton('Favourites');

    await pressButton('Browse affirmations');

    expect(screen).toHavePathname('/feelings');
  });

  it('lists only the favourites', async () => {
    await renderCarousel();
    await pressButton('Next affirmation');
    await pressControl('checkbox', 'Favourite');

    await pressButton('Favourites');

    expect(screen.getByText(SECOND_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText(FIRST_TEXT)).not.toBeOnTheScreen();
  });

  it('keeps a favourite after a restart', async () => {
    const adapters = await renderCarousel();
    await pressControl('checkbox', 'Favourite');

    await restartApp(adapters, '/feelings');

    expect(screen.getByRole('checkbox', { name: 'Favourite' })).toBeChecked();
  });

  it('adds one favourite on a double tap', async () => {
    const { sqlite } = await renderCarousel();

    await doublePressControl('checkbox', 'Favourite');

    expect(sqlite.selectRows('SELECT * FROM favouriteAffirmations')).toHaveLength(1);
  });

  it('shows an error when a favourite cannot be saved', async () => {
    const { sqlite } = await renderCarousel();
    sqlite.failStatements(/COMMIT/);

    await pressControl('checkbox', 'Favourite');

    expect(screen.getByText('Couldn’t save, try again')).toBeOnTheScreen();
  });

  it('removes a favourite', async () => {
    await renderFavourite('affirmation-08');

    await pressControl('checkbox', 'Favourite');

    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });

  it('restores a removed favourite with Undo', async () => {
    await renderFavourite('affirmation-08');
    await pressControl('checkbox', 'Favourite');

    await pressButton('Undo');

    expect(screen.getByText('I am allowed to rest.')).toBeOnTheScreen();
  });
});
