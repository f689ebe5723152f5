import { mergeClassNames } from '@/lib/classNames';

describe('mergeClassNames', () => {
  it('replaces the card radius with a later radius', () => {
    expect(mergeClassNames('rounded-card p-4', 'rounded-lg')).toBe('p-4 rounded-lg');
  });

  it('keeps the card radius when a later class sets one corner', () => {
    expect(mergeClassNames('rounded-card', 'rounded-bl')).toBe('rounded-card rounded-bl');
  });
});
