import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from '@/components/ui/buttons/Touchable';

function tapControl(name, { pageX = 100, delayMs = 1000 } = {}) {
  jest.advanceTimersByTime(delayMs);
  const nativeEvent = { pageX, pageY: 100, timestamp: Date.now() };
  fireEvent.press(screen.getByRole('button', { name }), { nativeEvent });
}

beforeAll(() => {
  jest.useFakeTimers();
});

describe('a second tap', () => {
  it.each([
    [0, 349, 124],
    [1, 350, 124],
    [1, 349, 125],
  ])('presses another control %i times after %i ms at x = %i', (expectedCount, delayMs, pageX) => {
    const onPress = jest.fn();
    render(
      <>
        <Touchable aria-label="First" />
        <Touchable aria-label="Second" onPress={onPress} />
      </>,
    );
    tapControl('First', { pageX: 100 });

    tapControl('Second', { delayMs, pageX });

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  });

  it('presses the same control again', () => {
    const onPress = jest.fn();
    render(<Touchable aria-label="Next month" onPress={onPress} />);
    tapControl('Next month');

    tapControl('Next month', { delayMs: 100 });

    expect(onPress).toHaveBeenCalledTimes(2);
  });

  it('does not press a control whose label changed', () => {
    const onPress = jest.fn();
    render(<Touchable aria-label="Start" />);
    tapControl('Start');
    screen.rerender(<Touchable aria-label="Pause" onPress={onPress} />);

    tapControl('Pause', { delayMs: 100 });

    expect(onPress).not.toHaveBeenCalled();
  });
});
