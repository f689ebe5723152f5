import { act, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import MYTHS from '@/content/myths.json';
import { pressButton, pressControl } from '@/test/actions';
import { advanceTime } from '@/test/deviceEvents';
import { renderApp } from '@/test/renderApp';

const [FIRST_ENTRY, SECOND_ENTRY, THIRD_ENTRY] = MYTHS;

function renderSecondCard(settings) {
  return renderApp({ url: `/myths?mythId=${SECOND_ENTRY.id}`, settings });
}

async function dragCard(translationX) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('card-swipe'), [{ translationX, velocityX: 0 }]),
  );
  await advanceTime(200);
}

function getCard(entry) {
  return screen.getByRole('button', { name: `“${entry.myth}”` });
}

describe('myth card', () => {
  it('labels the myth as not true', async () => {
    await renderApp({ url: '/myths' });

    expect(within(getCard(FIRST_ENTRY)).getByText('Myth: not true')).toBeOnTheScreen();
  });

  it('announces the myth as not true', async () => {
    await renderApp({ url: '/myths' });

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      `Myth, not true: ${FIRST_ENTRY.myth}`,
    );
  });

  it('hides the fact until it is flipped', async () => {
    await renderSecondCard();

    expect(screen.queryByText(SECOND_ENTRY.fact)).not.toBeOnTheScreen();
  });

  it.each([
    ['card', 'Myth: not true'],
    ['flip button', 'See the fact'],
  ])('shows the fact when the %s is pressed', async (_, buttonName) => {
    await renderSecondCard();

    await pressButton(buttonName);

    expect(screen.getByText(SECOND_ENTRY.fact)).toBeOnTheScreen();
  });

  it('flips back to the myth', async () => {
    await renderSecondCard();
    await pressButton('See the fact');

    await pressButton('See the myth');

    expect(screen.queryByText(SECOND_ENTRY.fact)).not.toBeOnTheScreen();
  });

  it('flips without a transition under reduced motion', async () => {
    await renderSecondCard({ reduceMotion: true });

    const [face] = getCard(SECOND_ENTRY).findAllByProps({ 'aria-hidden': false });

    expect(face.props.style).toContainEqual(expect.objectContaining({ transitionDuration: 0 }));
  });
});

describe('myth deck', () => {
  it('shows the not-found screen for an unknown mythId', async () => {
    await renderApp({ url: '/myths?mythId=unknown' });

    expect(screen.getByText('That page isn’t here')).toBeOnTheScreen();
  });

  it.each([
    ['Next myth', THIRD_ENTRY],
    ['Previous myth', FIRST_ENTRY],
  ])('moves one card with the "%s" button', async (buttonName, expectedEntry) => {
    await renderSecondCard();

    await pressButton(buttonName);

    expect(getCard(expectedEntry)).toBeOnTheScreen();
  });

  it.each([
    ['the next card', -150, THIRD_ENTRY],
    ['the previous card', 150, FIRST_ENTRY],
    ['the same card', -30, SECOND_ENTRY],
  ])('shows %s after a drag of %i points', async (_, translationX, expectedEntry) => {
    await renderSecondCard();

    await dragCard(translationX);

    expect(getCard(expectedEntry)).toBeOnTheScreen();
  });

  it('accepts a swipe under reduced motion', async () => {
    await renderSecondCard({ reduceMotion: true });

    await dragCard(-150);

    expect(getCard(THIRD_ENTRY)).toBeOnTheScreen();
  });

  it('shows the myth side of the card that follows a flipped card', async () => {
    await renderSecondCard();
    await pressButton('See the fact');

    await pressButton('Next myth');

    expect(within(getCard(THIRD_ENTRY)).queryByText('Fact')).not.toBeOnTheScreen();
  });

  it('moves to the first myth of a selected topic', async () => {
    await renderSecondCard();

    await pressButton('Topics');
    await pressControl('radio', /Breasts and bras/);

    expect(screen.getByText('“Both breasts always grow at the same speed.”')).toBeOnTheScreen();
  });
});
