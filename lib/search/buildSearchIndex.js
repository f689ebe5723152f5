import MiniSearch from 'minisearch';

import commonWords from '@/content/search/commonWords.json';
import stopWords from '@/content/search/stopWords.json';
import synonyms from '@/content/search/synonyms.json';
import { createAnalyzer, isContentTerm, splitWords } from '@/lib/search/analyzer';
import { buildDictionary } from '@/lib/search/dictionary';

// A synonym can span several words, so MiniSearch receives analysed terms and only splits them.
const TERM_SEPARATOR = ',';

export function joinTerms(terms) {
  return terms.filter(isContentTerm).join(TERM_SEPARATOR);
}

function listDictionaryWords(documents) {
  const texts = [
    ...documents.flatMap(({ title, keywords, body }) => [title, ...keywords, body]),
    ...Object.entries(synonyms).flat(2),
    ...stopWords,
    // Without these, spelling correction would read "dancer" as "danger".
    ...commonWords,
  ];
  return splitWords(texts.join(' '));
}

/**
 * A phrase matches a query that has all of its `terms`, in any order. If stop words leave one term
 * of several words, as in "end it", the query must contain `exactText` too.
 */
function createPhrase(keyword, extractTerms) {
  const words = splitWords(keyword);
  const terms = extractTerms(words);
  const isAmbiguous = words.length > 1 && terms.length === 1;
  return { terms, exactText: isAmbiguous ? words.join(' ') : null };
}

/** The ids in `miniSearch` are indices into the returned `documents`. */
export function buildSearchIndex(sourceDocuments) {
  const extractTerms = createAnalyzer();
  const documents = sourceDocuments.map((source) => ({
    ...source,
    phrases: source.keywords.map((keyword) => createPhrase(keyword, extractTerms)),
  }));

  const miniSearch = new MiniSearch({
    fields: ['title', 'keywords', 'body'],
    tokenize: (text) => text.split(TERM_SEPARATOR),
  });
  miniSearch.addAll(
    documents.map(({ title, phrases, body }, index) => ({
      id: index,
      title: joinTerms(extractTerms(splitWords(title))),
      keywords: joinTerms(phrases.flatMap(({ terms }) => terms)),
      body: joinTerms([...new Set(extractTerms(splitWords(body)))]),
    })),
  );

  const dictionary = buildDictionary(listDictionaryWords(documents));
  return { documents, miniSearch, dictionary, extractTerms };
}
