import STOP_WORDS from '@/content/search/stopWords.json';
import SYNONYMS from '@/content/search/synonyms.json';
import { stemWord } from '@/lib/search/stemWord';

// Includes a final "d" or "ll", so that "od’d" and "I’ll" do not become "odd" and "ill".
const APOSTROPHE_PATTERN = /['‘’ʼ`´](d\b|ll\b)?/g;
// The dots between single letters, as in "t.s.s".
const ABBREVIATION_DOT_PATTERN = /\b([a-z])\.(?=[a-z]\b)/g;
const REPEATED_LETTER_PATTERN = /([a-z])\1{2,}/g;
// A number ends before its unit, as in "500mg", but "k1ll" is one word.
const WORD_PATTERN = /\d+|[a-z][a-z\d]*/g;
// Other stop words can change the meaning of a short query, as in "how much blood" and "had sex".
const FILLER_TERMS = new Set('a am an are feel i im is it my so the this what why'.split(' '));

/** Splits `text` into lower-case words, so that "Can’t" equals "cant" and "helppp" equals "help". */
export function splitWords(text) {
  const normalizedText = text
    .toLowerCase()
    .replace(APOSTROPHE_PATTERN, '')
    .replaceAll('*', '')
    .replace(ABBREVIATION_DOT_PATTERN, '$1')
    .replace(REPEATED_LETTER_PATTERN, '$1');
  return normalizedText.match(WORD_PATTERN) ?? [];
}

function createTrieNode() {
  return { term: null, children: new Map() };
}

/** Builds a trie with one level for each stem of a synonym. */
function buildSynonymTrie(getStem) {
  const root = createTrieNode();
  for (const [canonicalWord, variants] of Object.entries(SYNONYMS)) {
    for (const variant of [canonicalWord, ...variants]) {
      let node = root;
      for (const stem of variant.split(' ').map(getStem)) {
        if (!node.children.has(stem)) {
          node.children.set(stem, createTrieNode());
        }
        node = node.children.get(stem);
      }
      node.term = canonicalWord;
    }
  }
  return root;
}

function findLongestSynonym(synonymTrie, stems, startIndex) {
  let synonym = null;
  let node = synonymTrie.children.get(stems[startIndex]);
  for (let wordCount = 1; node; wordCount += 1) {
    if (node.term) {
      synonym = { term: node.term, wordCount };
    }
    node = node.children.get(stems[startIndex + wordCount]);
  }
  return synonym;
}

/** Returns the terms of `tokens`, without stop words. */
export function getTerms(tokens) {
  return tokens.filter(({ isStopWord }) => !isStopWord).map(({ term }) => term);
}

/** Returns one key for all queries that differ only in word order and `FILLER_TERMS`. */
export function getQueryKey(tokens) {
  const keyTerms = tokens.map(({ term }) => term).filter((term) => !FILLER_TERMS.has(term));
  return keyTerms.sort().join(' ');
}

/**
 * Returns `tokenizeText(text)`, which converts a document, a rule or a query to `[{ term, isStopWord }]`.
 * A term is the canonical word of a synonym, or otherwise a stem.
 */
export function createAnalyzer() {
  const stemCache = new Map();
  function getStem(word) {
    if (!stemCache.has(word)) {
      stemCache.set(word, stemWord(word));
    }
    return stemCache.get(word);
  }
  const stopWordSet = new Set(STOP_WORDS);
  const synonymTrie = buildSynonymTrie(getStem);

  return function tokenizeText(text) {
    const words = splitWords(text);
    const stems = words.map(getStem);
    const tokens = [];
    let index = 0;
    while (index < words.length) {
      const synonym = findLongestSynonym(synonymTrie, stems, index);
      const isStopWord = !synonym && stopWordSet.has(words[index]);
      tokens.push({ term: synonym?.term ?? stems[index], isStopWord });
      index += synonym?.wordCount ?? 1;
    }
    return tokens;
  };
}
