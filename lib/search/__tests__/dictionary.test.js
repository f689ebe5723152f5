import { buildDictionary, findCompletions, resolveWord } from '@/lib/search/dictionary';

describe('resolveWord', () => {
  it.each([
    ['a prefix', 'peri', 'period'],
    ['a transposition', 'pian', 'pain'],
    ['a phonetic spelling', 'blud', 'blood'],
  ])('resolves %s', (_, word, expectedWord) => {
    const dictionary = buildDictionary(['period', 'pain', 'blood']);

    expect(resolveWord(dictionary, word)).toEqual([expectedWord]);
  });

  it('prefers an omitted letter to a substituted one', () => {
    const dictionary = buildDictionary(['dad', 'dad', 'dead']);

    expect(resolveWord(dictionary, 'ded')).toEqual(['dead']);
  });

  it('keeps an inflection of a known word', () => {
    const dictionary = buildDictionary(['strangled', 'struggling']);

    expect(resolveWord(dictionary, 'strangling')).toEqual(['strangling']);
  });

  it('splits two joined words', () => {
    const dictionary = buildDictionary(['cant', 'breathe']);

    expect(resolveWord(dictionary, 'cantbreathe')).toEqual(['cant', 'breathe']);
  });

  it('keeps a word that has no plausible correction', () => {
    expect(resolveWord(buildDictionary(['pain']), 'park')).toEqual(['park']);
  });
});

describe('findCompletions', () => {
  it('lists the most frequent completion first', () => {
    const dictionary = buildDictionary(['person', 'period', 'period']);

    expect(findCompletions(dictionary, 'per')).toEqual(['period', 'person']);
  });
});
