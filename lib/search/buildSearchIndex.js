import MiniSearch from 'minisearch';

import commonWords from '@/content/search/commonWords.json';
import safetyRules from '@/content/search/safetyRules.json';
import stopWords from '@/content/search/stopWords.json';
import synonyms from '@/content/search/synonyms.json';
import wordClasses from '@/content/search/wordClasses.json';
import { createAnalyzer, getTerms, splitWords } from '@/lib/search/analyzer';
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
    ...safetyRules.flatMap(({ strong = [], weak = [], fallback = [] }) => [
      ...strong,
      ...weak,
      ...fallback,
    ]),
    ...Object.values(wordClasses).flat(),
    ...Object.entries(synonyms).flat(2),
    ...stopWords,
    // Without these, spelling correction would read "dancer" as "danger".
    ...commonWords,
  ];
  return splitWords(texts.join(' '));
}

/** The ids in `miniSearch` are indices into the returned `documents`. */
export function buildSearchIndex(sourceDocuments) {
  const tokenize = createAnalyzer();
  const extractTerms = (text) => getTerms(tokenize(text));
  const documents = sourceDocuments.map((source) => ({
    ...source,
    phrases: source.keywords.map(extractTerms),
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
    tokenize,
    dictionary: buildDictionary(listDictionaryWords(documents)),
    compiledRules: compileSafetyRules(safetyRules, wordClasses, tokenize),
  };
}
