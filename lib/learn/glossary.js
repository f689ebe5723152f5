import glossary from '@/content/glossary.json';
import { searchContent } from '@/lib/search';

export function findGlossaryEntry(termId) {
  return glossary.find((entry) => entry.id === termId);
}

/** Returns the glossary entries that match `query`, best first. */
export function searchGlossary(query) {
  return searchContent(query)
    .filter((result) => result.type === 'glossary')
    .map((result) => findGlossaryEntry(result.id));
}
