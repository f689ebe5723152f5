import { searchGlossary } from '@/lib/learn/glossary';

function searchTermIds(query) {
  return searchGlossary(query).map((result) => result.id);
}

describe('searchGlossary', () => {
  it.each([
    ['Painkiller ', 'painkiller'],
    ['period', 'period'],
  ])('ranks the exact term first for "%s"', (query, expectedTermId) => {
    expect(searchTermIds(query)[0]).toBe(expectedTermId);
  });

  it.each([
    ['boobs', 'breasts'],
    ['pee', 'urine'],
    ['zits', 'acne'],
    ['ovul', 'ovulation'],
    ['w', 'womb'],
    ['deoderant', 'deodorant'],
  ])('matches "%s" to %s', (query, expectedTermId) => {
    expect(searchTermIds(query)).toContain(expectedTermId);
  });

  it('returns an entry once when it is both a ranked and a prefix match', () => {
    expect(searchTermIds('scoliosis')).toEqual(['scoliosis']);
  });
});
