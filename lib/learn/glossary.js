import GLOSSARY from '@/content/glossary.json';
import { searchContent } from '@/lib/search';

export function findGlossaryEntry(termId) {
  return GLOSSARY.find((entry) => entry.id === termId);
}

/**
 * Returns `[{ type, id }]`: the terms that start with `query`, then ranked matches, then any keyword
 * matches that the result limit of `searchContent` dropped.
 */
export function searchGlossary(query) {
  const prefix = query.trim().toLowerCase();
  const hasPrefix = (text) => text.toLowerCase().startsWith(prefix);
  const matches = [
    ...GLOSSARY.filter((entry) => hasPrefix(entry.term)),
    ...searchContent(query).filter((result) => result.type === 'glossary'),
    ...GLOSSARY.filter((entry) => entry.keywords.some(hasPrefix)),
  ];
  const termIds = new Set(matches.map((match) => match.id));
  return [...termIds].map((id) => ({ type: 'glossary', id }));
}
