import * as fc from 'fast-check';

import { CHECKER_ITEMS } from '@/content/checker';
import SAFETY_RULES from '@/content/search/safetyRules.json';
import { hasSearchTerms, searchChecker, searchContent } from '@/lib/search';
import SEARCH_QUERIES from '@/test/fixtures/searchQueries.json';
import TRIAGE_CASES from '@/test/fixtures/triageCases.json';

const EMERGENCY_ITEMS = CHECKER_ITEMS.filter(({ nextStep }) => nextStep === 'emergency');
const EMERGENCY_IDS = EMERGENCY_ITEMS.map(({ id }) => id);
const TRIAGE_QUERY_CASES = TRIAGE_CASES.filter(({ searchQuery }) => searchQuery).map(
  ({ searchQuery, checkerId }) => [searchQuery, checkerId],
);

function getIds(results) {
  return results.map(({ id }) => id);
}

function getTopThreeIds(results) {
  return getIds(results.slice(0, 3));
}

describe.each([
  ['searchContent', searchContent],
  ['searchChecker', searchChecker],
])('%s ranking', (_, runSearch) => {
  it.each(Object.entries(SEARCH_QUERIES.queriesByCheckerId))(
    'ranks %s in the top three for each of its queries',
    (checkerId, queries) => {
      const missedQueries = queries.filter(
        (query) => !getTopThreeIds(runSearch(query)).includes(checkerId),
      );

      expect(missedQueries).toEqual([]);
    },
  );

  it.each(Object.entries(SEARCH_QUERIES.queriesByFirstCheckerId))(
    'ranks %s above every other answer for each of its short queries',
    (checkerId, queries) => {
      const missedQueries = queries.filter(
        (query) => runSearch(query).find(({ type }) => type === 'checker')?.id !== checkerId,
      );

      expect(missedQueries).toEqual([]);
    },
  );

  it('ignores a pinned query inside a longer query', () => {
    expect(runSearch('i was made to do sex')[0].id).toBe('forced-into-sex');
  });

  it('ranks no emergency first for an ordinary query', () => {
    const falsePositives = SEARCH_QUERIES.ordinaryQueries.filter((query) =>
      EMERGENCY_IDS.includes(runSearch(query)[0]?.id),
    );

    expect(falsePositives).toEqual([]);
  });

  it.each(EMERGENCY_ITEMS)('finds $id by each keyword inside a sentence', ({ id, keywords }) => {
    const missedQueries = keywords
      .map((keyword) => `um so basically at school ${keyword} and i dont know what to do`)
      .filter((query) => !getTopThreeIds(runSearch(query)).includes(id));

    expect(missedQueries).toEqual([]);
  });

  it.each(['periods', 'boobs', 'tampon', 'blood', 'pain', 'friend', 'chest', 'food', 'tam'])(
    'ranks no emergency in the top three for the topic word "%s"',
    (query) => {
      const topIds = getTopThreeIds(runSearch(query));

      expect(topIds.filter((id) => EMERGENCY_IDS.includes(id))).toEqual([]);
    },
  );

  it('ranks a strong match above a non-emergency answer that matches more of the query', () => {
    const [firstResult] = runSearch('i get dizzy when i stand up too fast on my period');

    expect(firstResult.id).toBe('heavy-bleeding-and-faint');
  });

  it.each([
    ['im throwing up blood', 'sudden-severe-tummy-pain'],
    ['i threw up and there was blood', 'sudden-severe-tummy-pain'],
    ['i feel sick and im bleeding', 'heavy-periods'],
    ['my friend is choking and cant breathe', 'choking'],
    ['he is choking me', 'in-danger-now'],
    ['im choking and my tongue is swollen', 'swelling-or-trouble-breathing'],
  ])('disambiguates "%s" as %s', (query, expectedId) => {
    expect(runSearch(query)[0].id).toBe(expectedId);
  });

  it('ranks a weak match after the best text match', () => {
    const results = runSearch('scared of choking').slice(0, 2);

    expect(getIds(results)).toEqual(['very-few-foods', 'choking']);
  });

  it('applies a fallback rule to a query that no document covers', () => {
    expect(getTopThreeIds(runSearch('tampon goosebumps'))).toContain('ill-with-tampon-or-cup');
  });

  it('applies no fallback rule to a query that a document covers', () => {
    expect(getIds(runSearch('tampon stuck'))).not.toContain('ill-with-tampon-or-cup');
  });

  it('omits an emergency that matches only part of a keyword', () => {
    expect(getIds(runSearch('sore throat'))).not.toContain('swelling-or-trouble-breathing');
  });

  it.each(['', '   ', '?!', '😢', 'zzzz'])('returns no result for "%s"', (query) => {
    expect(runSearch(query)).toEqual([]);
  });
});

describe('searchContent', () => {
  it('returns only the type, id and title of a result', () => {
    expect(searchContent('zits')[0]).toEqual({
      type: 'guide',
      id: 'skin',
      title: 'Skin and spots',
    });
  });

  it.each([
    ['guide', 'growing taller', 'growth'],
    ['checker', 'tampon stuck', 'tampon-or-cup-stuck'],
    ['myth', 'everyone starts puberty at the same age', 'myth-puberty-basics-01'],
    ['glossary', 'cervix', 'cervix'],
  ])('finds content of type %s', (type, query, id) => {
    expect(searchContent(query)).toContainEqual(expect.objectContaining({ type, id }));
  });

  it.each([
    ['am i normal', 'puberty-basics'],
    ['why am i so moody', 'feelings'],
    ['how to use a pad', 'period-products'],
    ['can people tell', 'school'],
    ['do boys get periods', 'first-period'],
  ])('ranks the pinned guide first for "%s"', (query, expectedId) => {
    expect(searchContent(query)[0]).toMatchObject({ type: 'guide', id: expectedId });
  });

  it('finds a guide by a word that is only in its body', () => {
    expect(getIds(searchContent('fingertips'))).toContain('skin');
  });

  it('does not match the glossary term Spotting for "zits"', () => {
    expect(getIds(searchContent('zits'))).not.toContain('spotting');
  });

  it('accepts any string', () => {
    fc.assert(
      fc.property(fc.string({ maxLength: 200, size: 'max' }), (query) => {
        expect(searchContent(query)).toBeInstanceOf(Array);
      }),
      { seed: 1 },
    );
  });
});

describe('searchChecker', () => {
  it('returns only checker items', () => {
    const types = searchChecker('period').map(({ type }) => type);

    expect(new Set(types)).toEqual(new Set(['checker']));
  });

  it.each(TRIAGE_QUERY_CASES)(
    'ranks the triage case "%s" in the top three',
    (query, expectedId) => {
      expect(getTopThreeIds(searchChecker(query))).toContain(expectedId);
    },
  );

  it.each([
    ['boobs', 'small-breasts'],
    ['wee', 'stinging-wee'],
    ['pee', 'stinging-wee'],
    ['spots', 'a-few-spots'],
    ['zits', 'a-few-spots'],
  ])('matches the informal word "%s"', (query, expectedId) => {
    expect(getTopThreeIds(searchChecker(query))).toContain(expectedId);
  });

  it.each([
    ['disch', 'clear-or-white-discharge'],
    ['dandr', 'flaky-scalp'],
    ['stretch ma', 'stretch-marks'],
    ['tamp stuck', 'tampon-or-cup-stuck'],
  ])('completes the prefix in "%s"', (query, expectedId) => {
    expect(getTopThreeIds(searchChecker(query))).toContain(expectedId);
  });

  it.each([
    ['late peroid', 'one-long-gap'],
    ['dischage', 'clear-or-white-discharge'],
    ['deoderant', 'new-sweat-smell'],
    ['pubity', 'friends-changing-first'],
    ['kutting', 'self-harm'],
    ['anerexia', 'eating-feels-out-of-control'],
    ['tuched me', 'unwanted-touch'],
  ])('corrects the misspelling in "%s"', (query, expectedId) => {
    expect(getTopThreeIds(searchChecker(query))).toContain(expectedId);
  });

  it.each([
    ['sh', 'self-harm'],
    ['sa', 'forced-into-sex'],
    ['sa’d', 'forced-into-sex'],
    ['od', 'overdose-or-poisoning'],
    ['ed', 'eating-feels-out-of-control'],
    ['kms', 'suicidal-now'],
  ])('ranks the answer to the abbreviation "%s" first', (query, expectedId) => {
    expect(searchChecker(query)[0].id).toBe(expectedId);
  });

  it.each([
    ['shy', 'self-harm'],
    ['sad', 'forced-into-sex'],
    ['odd', 'overdose-or-poisoning'],
    ['bed', 'eating-feels-out-of-control'],
    ['km', 'suicidal-now'],
  ])('does not match an abbreviation for "%s"', (query, unexpectedId) => {
    expect(getIds(searchChecker(query))).not.toContain(unexpectedId);
  });

  it.each(["can't breathe", 'can’t breathe', 'CAN`T BREATHE!'])(
    'ignores the case and punctuation of "%s"',
    (query) => {
      expect(searchChecker(query)).toEqual(searchChecker('cant breathe'));
    },
  );
});

describe('hasSearchTerms', () => {
  it.each([
    ['why do I', false],
    ['why do I f', false],
    ['verrucas', true],
  ])('for "%s" returns %s', (query, expected) => {
    expect(hasSearchTerms(query)).toBe(expected);
  });
});

describe('safetyRules.json', () => {
  const ruleIds = SAFETY_RULES.map(({ checkerId }) => checkerId);

  it('has a rule for each emergency', () => {
    expect(ruleIds).toEqual(expect.arrayContaining(EMERGENCY_IDS));
  });

  it('refers only to existing checker items', () => {
    expect(getIds(CHECKER_ITEMS)).toEqual(expect.arrayContaining(ruleIds));
  });
});
