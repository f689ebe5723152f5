import readability from 'text-readability';

import { CHECKER_ITEMS } from '@/content/checker';
import GLOSSARY from '@/content/glossary.json';
import { GUIDES } from '@/content/guides';
import { QUIZ_QUESTIONS } from '@/content/quiz';
import { linkGlossaryTerms } from '@/lib/learn/glossaryLinks';
import { countWords, getGuideTexts, getSectionTexts } from '@/lib/learn/guideText';

const SECTION_PASSAGES = GUIDES.flatMap((guide) => guide.sections).map(getSectionTexts);
const ANSWER_PASSAGES = CHECKER_ITEMS.map((item) => [item.answer]);
const ADVICE_PASSAGES = CHECKER_ITEMS.map((item) =>
  [...item.selfCareTips, item.escalation].filter(Boolean),
);

/** Returns the Flesch-Kincaid grade of `texts`. The end of each text also ends a sentence. */
function calculateGrade(texts) {
  // text-readability finds no sentence boundary next to a curly quotation mark.
  const sentences = texts.map((text) => text.replace(/[“”]/g, '').replace(/[.?!:]?$/, '.'));
  return readability.fleschKincaidGrade(sentences.join(' '));
}

/** Uses the nearest-rank method. */
function calculateGradePercentile(passages, percentile) {
  const grades = passages.map(calculateGrade).sort((first, second) => first - second);
  return grades[Math.ceil((percentile / 100) * grades.length) - 1];
}

function isCorrectOptionLongest({ options, correctIndex }) {
  return options.every((option) => option.length <= options[correctIndex].length);
}

function getLinkedTermIds(guide) {
  const segments = [...linkGlossaryTerms(getGuideTexts(guide), GLOSSARY).values()].flat();
  return segments.filter((segment) => segment.entry).map((segment) => segment.entry.id);
}

describe.each([
  ['guide sections', SECTION_PASSAGES],
  ['checker answers', ANSWER_PASSAGES],
  ['checker tips and escalations', ADVICE_PASSAGES],
])('reading grade of %s', (_, passages) => {
  it('has a median of at most 5', () => {
    expect(calculateGradePercentile(passages, 50)).toBeLessThanOrEqual(5);
  });

  it('has a 90th percentile of at most 7', () => {
    expect(calculateGradePercentile(passages, 90)).toBeLessThanOrEqual(7);
  });
});

describe('length', () => {
  it.each(GUIDES)('guide $id has 600 to 900 words', (guide) => {
    const wordCount = countWords(getGuideTexts(guide));

    expect(wordCount).toBeGreaterThanOrEqual(600);
    expect(wordCount).toBeLessThanOrEqual(900);
  });

  it('makes the correct option the longest in under 40% of quiz questions', () => {
    const longestCount = QUIZ_QUESTIONS.filter(isCorrectOptionLongest).length;

    expect(longestCount / QUIZ_QUESTIONS.length).toBeLessThan(0.4);
  });
});

// Before adding a guide id, check that the guide's first use of the word has the glossary's sense.
describe('glossary terms that have a second sense', () => {
  it.each([
    ['boundary', ['personal-boundaries']],
    ['cramps', ['period-pain', 'hygiene', 'sleep-and-exercise', 'school']],
    ['discharge', ['puberty-basics', 'discharge', 'first-period', 'menstrual-cycle']],
    ['estimate', []],
    ['grooming', ['online-safety']],
    ['iron', ['food']],
    ['leak', ['school']],
    ['spotting', []],
    ['stress', ['menstrual-cycle']],
    ['yeast', ['discharge']],
  ])('links %s only in %j', (termId, expectedGuideIds) => {
    const guides = GUIDES.filter((guide) => getLinkedTermIds(guide).includes(termId));

    expect(guides.map((guide) => guide.id)).toEqual(expectedGuideIds);
  });
});
