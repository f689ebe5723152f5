import { joinTerms } from '@/lib/search/buildSearchIndex';
import { matchSafetyRules } from '@/lib/search/safetyRules';

const FIELD_BOOSTS = { title: 1, keywords: 2 };
const TYPE_BOOSTS = { guide: 1.3, checker: 1, glossary: 0.6, myth: 1 };
// A topic word, such as "tampon", favours the answers whose `nextStep` is `fine`.
const FINE_BOOST = 1.1;
const COMPLETION_BOOST = 0.2;
// Fallback rules apply unless one document matches a keyword and this fraction of the query's terms.
const MIN_QUERY_COVERAGE = 0.65;

function isEmergency({ nextStep }) {
  return nextStep === 'emergency';
}

function isPhraseInQuery(phrase, query) {
  // A completion alone is too uncertain: "po" is more often "poo" than "poison".
  const allowsCompletion = query.isLastWordPartial && phrase.length > 1;
  return phrase.every(
    (term) => query.terms.has(term) || (allowsCompletion && query.completionTerms.has(term)),
  );
}

/** Raises the BM25 score of `hit` for each term of the keywords that the query contains in full. */
function scoreHit(hit, document, query) {
  const matchedPhrases = document.phrases.filter((phrase) => isPhraseInQuery(phrase, query));
  const phraseTerms = new Set(matchedPhrases.flat());
  const matchedTerms = [...query.terms].filter(
    (term) => phraseTerms.has(term) || hit.queryTerms.includes(term),
  );
  const boost = TYPE_BOOSTS[document.type] * (document.nextStep === 'fine' ? FINE_BOOST : 1);
  return {
    document,
    hasKeyword: phraseTerms.size > 0,
    coversQuery: matchedTerms.length >= query.terms.size * MIN_QUERY_COVERAGE,
    score: hit.score * boost * (1 + phraseTerms.size),
  };
}

/** An emergency needs a whole keyword, so that "sore throat" does not match "throat closing". */
function searchTitlesAndKeywords({ documents, miniSearch }, query) {
  const hits = miniSearch.search(joinTerms([...query.terms, ...query.completionTerms]), {
    fields: ['title', 'keywords'],
    boost: FIELD_BOOSTS,
    boostTerm: (term) => (query.terms.has(term) ? 1 : COMPLETION_BOOST),
  });
  return hits
    .map((hit) => scoreHit(hit, documents[hit.id], query))
    .filter(({ document, hasKeyword }) => hasKeyword || !isEmergency(document))
    .sort((first, second) => second.score - first.score);
}

// A guide's body has some word of almost any sentence, so it matches only if it has every term.
function searchBodies({ documents, miniSearch }, query) {
  return miniSearch
    .search(joinTerms([...query.terms]), { fields: ['body'], combineWith: 'AND' })
    .map((hit) => documents[hit.id]);
}

function listPinnedDocuments({ documents }, query) {
  return documents.filter(({ pinnedKeys }) => pinnedKeys.includes(query.key));
}

function searchSafetyRules({ documents, compiledRules }, query, tier) {
  return matchSafetyRules(compiledRules, tier, query.tokens).map((checkerId) =>
    documents.find(({ type, id }) => type === 'checker' && id === checkerId),
  );
}

/**
 * Returns the documents of `types` that match the parsed `query`, best first. A weak or fallback
 * safety match ranks after the best text match, because it can be a false positive.
 */
export function rankDocuments(searchIndex, query, types) {
  const hasRequestedType = ({ type }) => types.includes(type);
  const matches = searchTitlesAndKeywords(searchIndex, query);
  const isQueryCovered = matches.some(({ hasKeyword, coversQuery }) => hasKeyword && coversQuery);
  const textMatches = [
    ...listPinnedDocuments(searchIndex, query),
    ...matches.map(({ document }) => document),
    ...searchBodies(searchIndex, query),
  ].filter(hasRequestedType);

  const rankedDocuments = new Set([
    ...searchSafetyRules(searchIndex, query, 'strong'),
    ...textMatches.slice(0, 1),
    ...searchSafetyRules(searchIndex, query, 'weak'),
    ...textMatches.filter(isEmergency),
    ...(isQueryCovered ? [] : searchSafetyRules(searchIndex, query, 'fallback')),
    ...textMatches,
  ]);
  return [...rankedDocuments].filter(hasRequestedType);
}
