import { getSwipeOffset, wrapIndex } from '@/lib/cardDeck';

describe('getSwipeOffset', () => {
  it.each([
    ['a long drag left', { translationX: -120, velocityX: 0 }, 1],
    ['a long drag right', { translationX: 120, velocityX: 0 }, -1],
    ['a short, slow drag', { translationX: -40, velocityX: -50 }, 0],
    ['a short, fast drag left', { translationX: -40, velocityX: -900 }, 1],
    ['a drag that is returning to the centre', { translationX: -120, velocityX: 600 }, 0],
  ])('maps %s (%j) to %i', (_, event, expectedOffset) => {
    expect(getSwipeOffset(event)).toBe(expectedOffset);
  });
});

describe('wrapIndex', () => {
  it.each([
    [-1, 4],
    [2, 2],
    [5, 0],
  ])('maps index %i of 5 cards to %i', (index, expectedIndex) => {
    expect(wrapIndex(index, 5)).toBe(expectedIndex);
  });
});
