const PLURAL_SUFFIX_PATTERN = /^(.{2,}[^sui])s$/;
const VERB_SUFFIX_PATTERN = /^(.*[aeiouy].*)(?:ing|ed)$/;
const DOUBLE_CONSONANT_PATTERN = /([bdgmnprt])\1$/;
const SHORT_SYLLABLE_PATTERN = /^[^aeiou]*[aeiou][^aeiouwxy]$/;
// These look inflected, but their stems have other meanings: "spotting" is not about spots.
const INVARIANT_WORDS = new Set([
  'crushing',
  'downed',
  'drugged',
  'fasting',
  'helps',
  'mugged',
  'necked',
  'panting',
  'spotting',
  'spurting',
  'training',
]);

function removeVerbSuffix(word) {
  const base = VERB_SUFFIX_PATTERN.exec(word)?.[1];
  if (!base || word.endsWith('eed')) {
    return word;
  }
  if (DOUBLE_CONSONANT_PATTERN.test(base)) {
    return base.slice(0, -1);
  }
  return SHORT_SYLLABLE_PATTERN.test(base) ? `${base}e` : base;
}

// A short syllable keeps its "e", so that "scare" stays distinct from "scar".
function removeFinalE(word) {
  const base = word.slice(0, -1);
  return word.endsWith('e') && base.length > 2 && !SHORT_SYLLABLE_PATTERN.test(base) ? base : word;
}

/** Removes the inflection of a lower-case English word, like steps 1 and 5 of Porter's stemmer. */
export function stemWord(word) {
  if (INVARIANT_WORDS.has(word)) {
    return word;
  }
  const singular = word.replace(/^(.{2,})ie[sd]$/, '$1y').replace(PLURAL_SUFFIX_PATTERN, '$1');
  return removeFinalE(removeVerbSuffix(singular));
}
