import { createAnalyzer } from '@/lib/search/analyzer';
import { compileSafetyRules, matchSafetyRules } from '@/lib/search/safetyRules';

const WORD_CLASSES = { illness: ['fever|rash', 'sore throat'] };
const tokenizeText = createAnalyzer();

function isPatternMatch(pattern, query) {
  const rules = [{ checkerId: 'example', strong: [pattern] }];
  const compiledRules = compileSafetyRules(rules, WORD_CLASSES, tokenizeText);
  return matchSafetyRules(compiledRules, 'strong', tokenizeText(query)).includes('example');
}

describe('a safety rule pattern', () => {
  it('matches its conditions in any order', () => {
    expect(isPatternMatch('tampon + <illness>', 'a rash after a tampon')).toBe(true);
  });

  it('requires every condition', () => {
    expect(isPatternMatch('tampon + <illness>', 'a rash')).toBe(false);
  });

  it('matches a query without its excluded word', () => {
    expect(isPatternMatch('tight chest + !bra', 'a tight chest')).toBe(true);
  });

  it('does not match a query with its excluded word', () => {
    expect(isPatternMatch('tight chest + !bra', 'my bra is tight on my chest')).toBe(false);
  });

  it('requires the words of a phrase in order', () => {
    expect(isPatternMatch('hit me', 'let me hit')).toBe(false);
  });

  it('matches a phrase across stop words', () => {
    expect(isPatternMatch('not safe', 'I do not feel safe')).toBe(true);
  });

  it('requires a stop word that the phrase contains', () => {
    expect(isPatternMatch('end it', 'when will it end')).toBe(false);
  });

  it('matches an inflected synonym', () => {
    expect(isPatternMatch('(hit|kick) me', 'punching me')).toBe(true);
  });

  it('matches only whole words', () => {
    expect(isPatternMatch('cup', 'cupboard')).toBe(false);
  });

  it('throws for an unknown word class', () => {
    expect(() => isPatternMatch('<poison>', 'bleach')).toThrow('className "poison"');
  });
});
