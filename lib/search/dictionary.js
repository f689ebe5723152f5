import SearchableMap from 'minisearch/SearchableMap';

import { stemWord } from '@/lib/search/stemWord';

// Short slang is never the result of a completion or a correction: "km" must not match "kms".
const EXACT_MATCH_WORDS = new Set('sh sa od ed kms kys dv csa ana mia sos'.split(' '));
const MIN_PREFIX_LENGTH = 2;
const MIN_CORRECTION_LENGTH = 3;
const MAX_EDIT_DISTANCE = 2;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
// One arbitrary edit costs 1. These kinds of error are more common, so they cost less.
const TRANSPOSITION_COST = 0.3;
const PHONETIC_COST_FACTOR = 0.5;
const OMISSION_COST_FACTOR = 0.4;

/** Reduces a word to its consonant sounds, so that "blud" equals "blood" and "sik" equals "sick". */
function getPhoneticKey(word) {
  return word
    .replace(/ph|\Bth|\Bv/g, 'f')
    .replace(/^kn/, 'n')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/c/g, 'k')
    .replace(/x/g, 'ks')
    .replace(/(.)\1+/g, '$1')
    .replace(/\B[aeiouy]/g, '');
}

/**
 * Counts the frequency of each of `words`. The counts are partitioned by initial sound, which a
 * misspelling rarely changes, so that a fuzzy lookup scans one partition.
 */
export function buildDictionary(words) {
  const frequencies = new Map();
  for (const word of words) {
    frequencies.set(word, (frequencies.get(word) ?? 0) + 1);
  }

  const partitions = new Map();
  for (const [word, frequency] of frequencies) {
    const initialSound = getPhoneticKey(word)[0];
    const partition = partitions.get(initialSound) ?? new SearchableMap();
    partitions.set(initialSound, partition.set(word, frequency));
  }
  const stems = new Set(Array.from(frequencies.keys(), stemWord));
  return { frequencies, partitions, stems };
}

function getPartition(dictionary, word) {
  return dictionary.partitions.get(getPhoneticKey(word)[0]) ?? new SearchableMap();
}

export function isKnownWord(dictionary, word) {
  return dictionary.frequencies.has(word);
}

function isKnownInflection(dictionary, word) {
  const stem = stemWord(word);
  return stem !== word && dictionary.stems.has(stem);
}

/** Returns the longer words that start with `prefix`, the most frequent first. */
export function findCompletions(dictionary, prefix) {
  if (prefix.length < MIN_PREFIX_LENGTH) {
    return [];
  }
  return Array.from(getPartition(dictionary, prefix).atPrefix(prefix).entries())
    .filter(([word]) => word !== prefix && !EXACT_MATCH_WORDS.has(word))
    .sort(([, firstFrequency], [, secondFrequency]) => secondFrequency - firstFrequency)
    .map(([word]) => word);
}

function sortLetters(word) {
  return [...word].sort().join('');
}

/** Returns a lower cost for a likelier misspelling, and Infinity for an implausible one. */
function getCorrectionCost(word, candidate, editDistance) {
  if (sortLetters(word) === sortLetters(candidate)) {
    return TRANSPOSITION_COST;
  }
  const isPhoneticMatch = getPhoneticKey(word) === getPhoneticKey(candidate);
  if (editDistance > 1 && word.length < MIN_LENGTH_FOR_TWO_EDITS && !isPhoneticMatch) {
    return Infinity;
  }
  const isOmission = candidate.length - word.length === editDistance;
  const phoneticFactor = isPhoneticMatch ? PHONETIC_COST_FACTOR : 1;
  return editDistance * phoneticFactor * (isOmission ? OMISSION_COST_FACTOR : 1);
}

function findCorrection(dictionary, word) {
  const candidates = Array.from(getPartition(dictionary, word).fuzzyGet(word, MAX_EDIT_DISTANCE))
    .map(([candidate, [frequency, editDistance]]) => ({
      candidate,
      frequency,
      cost: getCorrectionCost(word, candidate, editDistance),
    }))
    .filter(({ candidate, cost }) => cost < Infinity && !EXACT_MATCH_WORDS.has(candidate))
    .sort((first, second) => first.cost - second.cost || second.frequency - first.frequency);
  return candidates[0]?.candidate;
}

function splitJoinedWords(dictionary, word) {
  return Array.from(word, (_, index) => [word.slice(0, index), word.slice(index)]).find((parts) =>
    parts.every((part) => isKnownWord(dictionary, part) && !EXACT_MATCH_WORDS.has(part)),
  );
}

/** Returns the dictionary words that a partial, misspelt or joined `word` most likely stands for. */
export function resolveWord(dictionary, word) {
  const isValidWord = isKnownWord(dictionary, word) || isKnownInflection(dictionary, word);
  if (isValidWord || word.length < MIN_CORRECTION_LENGTH || /^\d+$/.test(word)) {
    return [word];
  }
  const replacement = findCompletions(dictionary, word)[0] ?? findCorrection(dictionary, word);
  return replacement ? [replacement] : (splitJoinedWords(dictionary, word) ?? [word]);
}
