import { buildGuideRows } from '@/lib/learn/guideRows';

const SKIN = { id: 'skin', group: 'body' };
const GROWTH = { id: 'growth', group: 'body' };
const HAIR = { id: 'hair', group: 'body' };
const FOOD = { id: 'food', group: 'self-care' };

describe('buildGuideRows', () => {
  it('starts a row after columnCount guides', () => {
    const rows = buildGuideRows([SKIN, GROWTH, HAIR], 2);

    expect(rows.map((row) => row.guides)).toEqual([[SKIN, GROWTH], [HAIR]]);
  });

  it('starts a row for each group', () => {
    const rows = buildGuideRows([SKIN, FOOD], 2);

    expect(rows.map((row) => row.guides)).toEqual([[SKIN], [FOOD]]);
  });

  it('flags the first row of each group', () => {
    const rows = buildGuideRows([SKIN, GROWTH, FOOD], 1);

    expect(rows.map((row) => row.isGroupStart)).toEqual([true, false, true]);
  });
});
