import { linkGlossaryTerms } from '@/lib/learn/glossaryLinks';

const BRA = { term: 'Bra', aliases: ['bras'] };
const PERIOD = { term: 'Period' };
const PERIOD_PANTS = { term: 'Period pants' };

function getLinks(texts) {
  const segmentsByText = linkGlossaryTerms(texts, [BRA, PERIOD, PERIOD_PANTS]);
  return [...segmentsByText.values()].flat().filter((segment) => segment.entry);
}

describe('linkGlossaryTerms', () => {
  it('splits a text around a term', () => {
    const segmentsByText = linkGlossaryTerms(['A bra helps.'], [BRA]);

    expect(segmentsByText.get('A bra helps.')).toEqual([
      { text: 'A ' },
      { text: 'bra', entry: BRA },
      { text: ' helps.' },
    ]);
  });

  it('links an alias in its original letter case', () => {
    expect(getLinks(['Bras help.'])).toEqual([{ text: 'Bras', entry: BRA }]);
  });

  it('links only the first use across all texts', () => {
    expect(getLinks(['One bra, two bras.', 'Bras help.'])).toEqual([{ text: 'bra', entry: BRA }]);
  });

  it('ignores a term inside a longer word', () => {
    expect(getLinks(['Your brain likes algebra.'])).toEqual([]);
  });

  it('prefers the longest term', () => {
    expect(getLinks(['Try period pants.'])).toEqual([
      { text: 'period pants', entry: PERIOD_PANTS },
    ]);
  });

  it('links no part of a longer term on its second use', () => {
    expect(getLinks(['Try period pants.', 'Wash period pants.'])).toHaveLength(1);
  });
});
