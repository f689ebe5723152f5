import { getQueryKey, getTerms, splitWords } from '@/lib/search/analyzer';
import { findCompletions, isKnownWord, resolveWord } from '@/lib/search/dictionary';

const MAX_COMPLETION_COUNT = 12;
// A completion can end a synonym that starts in the words before it.
const COMPLETION_CONTEXT_LENGTH = 4;

/**
 * Returns the `tokens`, `terms` and `key` of the spelling-corrected `query`, and the
 * `completionTerms` that other endings of its last word would add.
 */
export function parseQuery({ dictionary, tokenizeText }, query) {
  const typedWords = splitWords(query);
  const lastWord = typedWords.at(-1) ?? '';
  const words = typedWords.flatMap((word) => resolveWord(dictionary, word));
  const tokens = tokenizeText(words.join(' '));
  const terms = new Set(getTerms(tokens));

  const precedingText = words.slice(0, -1).slice(-COMPLETION_CONTEXT_LENGTH).join(' ');
  const completionTerms = findCompletions(dictionary, lastWord)
    .slice(0, MAX_COMPLETION_COUNT)
    .flatMap((completion) => getTerms(tokenizeText(`${precedingText} ${completion}`)))
    .filter((term) => !terms.has(term));

  return {
    tokens,
    terms,
    key: getQueryKey(tokens),
    completionTerms: new Set(completionTerms),
    isLastWordPartial: !isKnownWord(dictionary, lastWord),
  };
}
