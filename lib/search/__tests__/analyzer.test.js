import { createAnalyzer, splitWords } from '@/lib/search/analyzer';

const extractTerms = createAnalyzer();

function analyzeText(text) {
  return extractTerms(splitWords(text));
}

describe('extractTerms', () => {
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

  it('prefers the longest synonym', () => {
    expect(analyzeText('bad breath')).toEqual(['halitosis']);
  });

  it('pairs a negation with the next term across stop words', () => {
    expect(analyzeText('I don’t feel safe')).toContain('not safe');
  });

  it.each([
    ['2 tablets', ['2', 'medicine']],
    ['3 tablets', ['3', 'overdose']],
    ['I’m 12, can I have tablets?', ['12', 'medicine']],
  ])('reads "%s" as an overdose only if 3 or more precedes the medicine', (text, expectedTerms) => {
    expect(analyzeText(text)).toEqual(expectedTerms);
  });
});
