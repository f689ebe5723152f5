import { splitWords } from '@/lib/search/analyzer';
import { findCompletions, isKnownWord, resolveWord } from '@/lib/search/dictionary';

const MAX_COMPLETION_COUNT = 12;
// A completion can end a synonym or a bigram that starts in the words before it.
const COMPLETION_CONTEXT_LENGTH = 4;

/**
 * Returns the corrected `text` of `query`, its `terms`, and the `completionTerms` that other endings
 * of its last word would add.
 */
export function parseQuery({ dictionary, extractTerms }, query) {
  const typedWords = splitWords(query);
  const lastWord = typedWords.at(-1) ?? '';
  const words = typedWords.flatMap((word) => resolveWord(dictionary, word));
  const terms = new Set(extractTerms(words));

  const precedingWords = words.slice(0, -1).slice(-COMPLETION_CONTEXT_LENGTH);
  const completionTerms = findCompletions(dictionary, lastWord)
    .slice(0, MAX_COMPLETION_COUNT)
    .flatMap((completion) => extractTerms([...precedingWords, completion]))
    .filter((term) => !terms.has(term));

  return {
    text: words.join(' '),
    terms,
    completionTerms: new Set(completionTerms),
    isLastWordPartial: !isKnownWord(dictionary, lastWord),
  };
}
