function indexEntriesBySpelling(entries) {
  return new Map(
    entries.flatMap((entry) =>
      [entry.term, ...(entry.aliases ?? [])].map((spelling) => [spelling.toLowerCase(), entry]),
    ),
  );
}

// The glossary schema allows only letters, spaces and hyphens, so `spellings` need no escaping.
function buildSpellingPattern(spellings) {
  const longestFirst = [...spellings].sort((first, second) => second.length - first.length);
  return new RegExp(`\\b(?:${longestFirst.join('|')})\\b`, 'gi');
}

/**
 * Finds the first use of each glossary entry across `texts`, which must be distinct and in reading
 * order. Returns a Map from each text to its segments, `[{ text, entry? }]`.
 */
export function linkGlossaryTerms(texts, entries) {
  const entriesBySpelling = indexEntriesBySpelling(entries);
  const spellingPattern = buildSpellingPattern(entriesBySpelling.keys());
  const linkedEntries = new Set();

  function splitText(text) {
    const segments = [];
    let startIndex = 0;
    for (const match of text.matchAll(spellingPattern)) {
      const [spelling] = match;
      const entry = entriesBySpelling.get(spelling.toLowerCase());
      if (!linkedEntries.has(entry)) {
        linkedEntries.add(entry);
        segments.push({ text: text.slice(startIndex, match.index) }, { text: spelling, entry });
        startIndex = match.index + spelling.length;
      }
    }
    return [...segments, { text: text.slice(startIndex) }];
  }

  return new Map(texts.map((text) => [text, splitText(text)]));
}
