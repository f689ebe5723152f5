import { createAnalyzer, getQueryKey, getTerms, splitWords } from '@/lib/search/analyzer';

const tokenizeText = createAnalyzer();

function analyzeText(text) {
  return getTerms(tokenizeText(text));
}

describe('tokenizeText', () => {
  it('drops stop words', () => {
    expect(analyzeText('Is it normal to have a rash?')).toEqual(['rash']);
  });

  it.each([
    ['cramps', 'cramp'],
    ['shaving', 'shave'],
    ['stopped', 'stop'],
    ['bullied', 'bully'],
    ['string', 'string'],
    ['raped', 'rape'],
  ])('stems "%s" to "%s"', (word, expectedTerm) => {
    expect(analyzeText(word)).toEqual([expectedTerm]);
  });

  it('replaces an inflected synonym of several words', () => {
    expect(analyzeText('passing out')).toEqual(['faint']);
  });

  it('joins the letters of a dotted abbreviation', () => {
    expect(analyzeText('T.S.S.')).toEqual(['tss']);
  });

  it('prefers the longest synonym', () => {
    expect(analyzeText('bad breath')).toEqual(['halitosis']);
  });

  it('keeps an invariant word distinct from its apparent stem', () => {
    expect(analyzeText('spotting')).toEqual(['spotting']);
  });
});

describe('splitWords', () => {
  it.each([
    ['helpppp', ['help']],
    ['k*ll', ['kll']],
    ['k1ll', ['k1ll']],
    ['500mg', ['500', 'mg']],
    ['I’ll', ['i']],
  ])('normalises "%s" to %j', (text, expectedWords) => {
    expect(splitWords(text)).toEqual(expectedWords);
  });
});

describe('getQueryKey', () => {
  function getTextKey(text) {
    return getQueryKey(tokenizeText(text));
  }

  it('ignores filler words', () => {
    expect(getTextKey('why am I feeling so tired')).toBe(getTextKey('tired'));
  });

  it('ignores word order', () => {
    expect(getTextKey('nipples puffy')).toBe(getTextKey('puffy nipples'));
  });

  it('keeps other stop words', () => {
    expect(getTextKey('how much blood')).not.toBe(getTextKey('blood'));
  });
});
