import { estimateReadingMinutes, getGuideTexts } from '@/lib/learn/guideText';

describe('getGuideTexts', () => {
  it('returns the texts in reading order', () => {
    const guide = {
      reassurance: 'First',
      sections: [{ paragraphs: ['Second'], bullets: ['Third'] }, { paragraphs: ['Fourth'] }],
      warningSigns: ['Fifth'],
    };

    expect(getGuideTexts(guide)).toEqual(['First', 'Second', 'Third', 'Fourth', 'Fifth']);
  });
});

describe('estimateReadingMinutes', () => {
  it.each([
    [640, 4],
    [641, 5],
  ])('rounds %i words up to %i minutes', (wordCount, expectedMinutes) => {
    const reassurance = Array(wordCount).fill('word').join(' ');

    expect(estimateReadingMinutes({ reassurance, sections: [], warningSigns: [] })).toBe(
      expectedMinutes,
    );
  });
});
