import { groupSourcesByPublisher } from '@/lib/learn/sources';

describe('groupSourcesByPublisher', () => {
  it('collects the titles of each publisher', () => {
    const groups = groupSourcesByPublisher([
      { publisher: 'NHS', title: 'Acne' },
      { publisher: 'UNICEF', title: 'Periods' },
      { publisher: 'NHS', title: 'Sleep' },
    ]);

    expect(groups).toEqual([
      { publisher: 'NHS', titles: ['Acne', 'Sleep'] },
      { publisher: 'UNICEF', titles: ['Periods'] },
    ]);
  });
});
