import stopWords from '@/content/search/stopWords.json';
import synonyms from '@/content/search/synonyms.json';
import { stemWord } from '@/lib/search/stemWord';

// Includes a final "d", so that "od’d" and "sa’d" do not become "odd" and "sad".
const APOSTROPHE = /['‘’ʼ`´](d\b)?/g;
const NEGATION_TERM = 'not';
const OBJECT_PRONOUN_TERM = 'me';
const MEDICINE_TERM = 'medicine';
const OVERDOSE_TERM = 'overdose';
const COUNT_ABOVE_TWO = /^([3-9]|\d{2}|three|four|five|six|seven|eight|nine|ten|twelve|twenty)$/;

/** Splits `text` into lower-case words. Apostrophes are removed, so "can’t" equals "cant". */
export function splitWords(text) {
  const normalizedText = text.toLowerCase().replace(APOSTROPHE, '');
  return normalizedText.match(/[a-z0-9]+/g) ?? [];
}

/** Returns false for the terms that have meaning only as part of a phrase. */
export function isContentTerm(term) {
  return term !== NEGATION_TERM && term !== OBJECT_PRONOUN_TERM;
}

function createTrieNode() {
  return { term: null, children: new Map() };
}

/** Builds a trie with one level for each stem of a synonym. */
function buildSynonymTrie(getStem) {
  const root = createTrieNode();
  for (const [canonicalWord, variants] of Object.entries(synonyms)) {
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

/** Returns the pairs whose word order carries their meaning, such as "not safe" and "hit me". */
function getBigrams(terms) {
  return terms.slice(1).flatMap((term, previousIndex) => {
    const previousTerm = terms[previousIndex];
    const isBigram = previousTerm === NEGATION_TERM || term === OBJECT_PRONOUN_TERM;
    return isBigram ? [`${previousTerm} ${term}`] : [];
  });
}

/** Returns true for a count of medicine such as "12 tablets". */
function isLargeDose(previousWord, term) {
  return term === MEDICINE_TERM && COUNT_ABOVE_TWO.test(previousWord);
}

/**
 * Returns `extractTerms(words)`, which converts the words of a document or a query to index terms.
 * It replaces synonyms, drops stop words, stems the remaining words and adds bigrams.
 */
export function createAnalyzer() {
  const stemCache = new Map();
  function getStem(word) {
    if (!stemCache.has(word)) {
      stemCache.set(word, stemWord(word));
    }
    return stemCache.get(word);
  }
  const stopWordSet = new Set(stopWords);
  const synonymTrie = buildSynonymTrie(getStem);

  return function extractTerms(words) {
    const stems = words.map(getStem);
    const terms = [];
    let index = 0;
    while (index < words.length) {
      const synonym = findLongestSynonym(synonymTrie, stems, index);
      if (synonym) {
        terms.push(isLargeDose(words[index - 1], synonym.term) ? OVERDOSE_TERM : synonym.term);
      } else if (!stopWordSet.has(words[index])) {
        terms.push(stems[index]);
      }
      index += synonym?.wordCount ?? 1;
    }
    return terms.concat(getBigrams(terms));
  };
}
