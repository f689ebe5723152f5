import { getTerms } from '@/lib/search/analyzer';

const CONDITION_SEPARATOR = ' + ';
const EXCLUSION_PREFIX = '!';
const CLASS_OR_PHRASE_PATTERN = /<(\w+)>|\w+(?: \w+)*/g;
// V8 compiles a regular expression once for one-byte strings and again for two-byte strings. This
// separator makes every input two-byte, so that no later keystroke recompiles all the patterns.
const LINE_SEPARATOR = '\u2028';

function joinTokens(tokens) {
  return tokens.map(({ term }) => term).join(' ');
}

/**
 * Compiles each pattern of `rules` to one regular expression for each of its conditions.
 * docs/search.md describes the pattern syntax.
 */
export function compileSafetyRules(rules, wordClasses, tokenizeText) {
  const classSources = new Map();

  function getClassSource(className) {
    if (!classSources.has(className)) {
      throw new RangeError(`className "${className}" is not a key of wordClasses`);
    }
    return classSources.get(className);
  }

  function compileSource(condition) {
    const source = condition.replace(CLASS_OR_PHRASE_PATTERN, (phrase, className) =>
      className ? getClassSource(className) : joinTokens(tokenizeText(phrase)),
    );
    return `(${source})`;
  }

  function compileCondition(condition) {
    const isExclusion = condition.startsWith(EXCLUSION_PREFIX);
    const alternatives = isExclusion ? condition.slice(EXCLUSION_PREFIX.length) : condition;
    return { isExclusion, expression: new RegExp(` ${compileSource(alternatives)} `) };
  }

  function compilePattern(pattern) {
    return pattern.split(CONDITION_SEPARATOR).map(compileCondition);
  }

  for (const [className, alternatives] of Object.entries(wordClasses)) {
    classSources.set(className, compileSource(alternatives.join('|')));
  }
  return rules.map(({ checkerId, strong = [], weak = [], fallback = [] }) => ({
    checkerId,
    strong: strong.map(compilePattern),
    weak: weak.map(compilePattern),
    fallback: fallback.map(compilePattern),
  }));
}

/**
 * Returns the checker ids of the `compiledRules` that `tokens` match, in rule order.
 * @param {'strong' | 'weak' | 'fallback'} tier
 */
export function matchSafetyRules(compiledRules, tier, tokens) {
  // The second line omits stop words, so that "not safe" matches "I don’t feel safe".
  const text = ` ${joinTokens(tokens)} ${LINE_SEPARATOR} ${getTerms(tokens).join(' ')} `;
  const isMatch = (conditions) =>
    conditions.every(({ isExclusion, expression }) => expression.test(text) !== isExclusion);
  return compiledRules.filter((rule) => rule[tier].some(isMatch)).map(({ checkerId }) => checkerId);
}
