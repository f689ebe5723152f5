// Slower than an adult, because the youngest readers are 9.
const WORDS_PER_MINUTE = 160;

export function countWords(texts) {
  return texts.join(' ').split(/\s+/).length;
}

export function getSectionTexts({ paragraphs, bullets = [] }) {
  return [...paragraphs, ...bullets];
}

/** Returns the reassurance, paragraphs, bullets and warning signs of `guide` in reading order. */
export function getGuideTexts(guide) {
  return [guide.reassurance, ...guide.sections.flatMap(getSectionTexts), ...guide.warningSigns];
}

export function estimateReadingMinutes(guide) {
  return Math.ceil(countWords(getGuideTexts(guide)) / WORDS_PER_MINUTE);
}
