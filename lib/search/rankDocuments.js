import { joinTerms } from '@/lib/search/buildSearchIndex';

const FIELD_BOOSTS = { title: 1, keywords: 2 };
const TYPE_BOOSTS = { guide: 1.3, checker: 1, glossary: 0.6, myth: 1 };
const COMPLETION_BOOST = 0.2;
// Keyed by `nextStep`. A match on one topic word, such as "tampon", must favour calm answers.
const TOPIC_MATCH_BOOSTS = { fine: 1.2, emergency: 0.3 };
// Index terms that are not topic words, because each can signal an emergency by itself.
const URGENT_TERMS = new Set(['breath', 'die', 'help', 'kill', 'medicine', 'swallow', 'toxic']);

function isPhraseInQuery({ terms, exactText }, query) {
  if (exactText) {
    return ` ${query.text} `.includes(` ${exactText} `);
  }
  // A completion alone is too uncertain: "sp" is more often "spots" than "spiked".
  const allowsCompletion = query.isLastWordPartial && terms.length > 1;
  return terms.every(
    (term) => query.terms.has(term) || (allowsCompletion && query.completionTerms.has(term)),
  );
}

function getDocumentBoost({ type, nextStep }, matchedTerms) {
  const isTopicMatch = matchedTerms.length <= 1 && !URGENT_TERMS.has(matchedTerms[0]);
  const nextStepBoost = isTopicMatch ? (TOPIC_MATCH_BOOSTS[nextStep] ?? 1) : 1;
  return TYPE_BOOSTS[type] * nextStepBoost;
}

/** Raises the BM25 score of `hit` for each term of the keywords that the query contains in full. */
function scoreHit(hit, document, query) {
  const matchedTerms = hit.queryTerms.filter((term) => query.terms.has(term));
  const matchedPhrases = document.phrases.filter((phrase) => isPhraseInQuery(phrase, query));
  const phraseTerms = new Set(matchedPhrases.flatMap(({ terms }) => terms));
  const score = hit.score * getDocumentBoost(document, matchedTerms) * (1 + phraseTerms.size);
  return { document, phraseTerms, score };
}

/**
 * Moves each emergency that has a whole keyword in the query to the front, whatever else the query
 * says. The best match stays ahead only if it is a checker item whose keywords cover the same
 * terms, as "scared of choking" covers "choking".
 */
function promoteEmergencies(matches) {
  const emergencies = matches.filter(
    ({ document, phraseTerms }) => document.nextStep === 'emergency' && phraseTerms.size > 0,
  );
  if (emergencies.length === 0) {
    return matches;
  }
  const [bestMatch] = matches;
  const coversEmergencies =
    bestMatch.document.type === 'checker' &&
    emergencies
      .flatMap(({ phraseTerms }) => [...phraseTerms])
      .every((term) => bestMatch.phraseTerms.has(term));
  const leadingMatches = coversEmergencies ? [bestMatch, ...emergencies] : emergencies;
  return [...new Set([...leadingMatches, ...matches])];
}

function searchTitlesAndKeywords({ documents, miniSearch }, query) {
  const hits = miniSearch.search(joinTerms([...query.terms, ...query.completionTerms]), {
    fields: ['title', 'keywords'],
    boost: FIELD_BOOSTS,
    boostTerm: (term) => (query.terms.has(term) ? 1 : COMPLETION_BOOST),
  });
  return hits
    .map((hit) => scoreHit(hit, documents[hit.id], query))
    .sort((first, second) => second.score - first.score);
}

// A guide's body has some word of almost any sentence, so it matches only if it has every term.
function searchBodies({ documents, miniSearch }, query) {
  return miniSearch
    .search(joinTerms([...query.terms]), { fields: ['body'], combineWith: 'AND' })
    .map((hit) => documents[hit.id]);
}

/** Returns the documents of `types` that match the parsed `query`, best first. */
export function rankDocuments(searchIndex, query, types) {
  const matches = searchTitlesAndKeywords(searchIndex, query).filter(({ document }) =>
    types.includes(document.type),
  );
  const rankedDocuments = promoteEmergencies(matches).map(({ document }) => document);
  const bodyDocuments = searchBodies(searchIndex, query).filter(({ type }) => types.includes(type));
  return [...new Set([...rankedDocuments, ...bodyDocuments])];
}
