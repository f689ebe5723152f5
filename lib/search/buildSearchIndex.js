import MiniSearch from 'minisearch';

import COMMON_WORDS from '@/content/search/commonWords.json';
import SAFETY_RULES from '@/content/search/safetyRules.json';
import STOP_WORDS from '@/content/search/stopWords.json';
import SYNONYMS from '@/content/search/synonyms.json';
import WORD_CLASSES from '@/content/search/wordClasses.json';
import { createAnalyzer, getQueryKey, getTerms, splitWords } from '@/lib/search/analyzer';
import { buildDictionary } from '@/lib/search/dictionary';
import { compileSafetyRules } from '@/lib/search/safetyRules';

// A synonym can span several words, so MiniSearch receives analysed terms and only splits them.
const TERM_SEPARATOR = ',';
// These have meaning only as part of a keyword, such as "no friends" or "touched me".
const UNINDEXED_TERMS = new Set(['not', 'me']);

export function joinTerms(terms) {
  return terms.filter((term) => !UNINDEXED_TERMS.has(term)).join(TERM_SEPARATOR);
}

function listDictionaryWords(documents) {
  const texts = [
    ...documents.flatMap(({ title, keywords, body }) => [title, ...keywords, body]),
    ...SAFETY_RULES.flatMap(({ strong = [], weak = [], fallback = [] }) => [
      ...strong,
      ...weak,
      ...fallback,
    ]),
    ...Object.values(WORD_CLASSES).flat(),
    ...Object.entries(SYNONYMS).flat(2),
    ...STOP_WORDS,
    // Without these, spelling correction would read "dancer" as "danger".
    ...COMMON_WORDS,
  ];
  return splitWords(texts.join(' '));
}

/** The ids in `miniSearch` are indices into the returned `documents`. */
export function buildSearchIndex(sourceDocuments) {
  const tokenizeText = createAnalyzer();
  const extractTerms = (text) => getTerms(tokenizeText(text));
  const documents = sourceDocuments.map((source) => ({
    ...source,
    phrases: source.keywords.map(extractTerms),
    pinnedKeys: source.pinnedQueries.map((query) => getQueryKey(tokenizeText(query))),
  }));

  const miniSearch = new MiniSearch({
    fields: ['title', 'keywords', 'body'],
    tokenize: (text) => text.split(TERM_SEPARATOR),
  });
  miniSearch.addAll(
    documents.map(({ title, phrases, body }, index) => ({
      id: index,
      title: joinTerms(extractTerms(title)),
      keywords: joinTerms(phrases.flat()),
      body: joinTerms([...new Set(extractTerms(body))]),
    })),
  );

  return {
    documents,
    miniSearch,
    tokenizeText,
    dictionary: buildDictionary(listDictionaryWords(documents)),
    compiledRules: compileSafetyRules(SAFETY_RULES, WORD_CLASSES, tokenizeText),
  };
}
