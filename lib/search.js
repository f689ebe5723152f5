import MiniSearch from 'minisearch';

import { CHECKER_ITEMS } from '@/content/checker';
import glossary from '@/content/glossary.json';
import { GUIDES } from '@/content/guides';
import myths from '@/content/myths.json';

let searchIndex = null;

function buildSearchIndex() {
  const index = new MiniSearch({
    fields: ['title', 'keywords'],
    storeFields: ['result'],
    searchOptions: { prefix: true, fuzzy: 0.2 },
  });
  const entries = [
    ...GUIDES.map((guide) => ({ ...guide, type: 'guide' })),
    ...CHECKER_ITEMS.map((item) => ({ ...item, type: 'checker', title: item.question })),
    ...myths.map((myth) => ({ ...myth, type: 'myth', title: myth.myth })),
    ...glossary.map((entry) => ({ ...entry, type: 'glossary', title: entry.term })),
  ];
  entries.forEach(({ type, id, title, keywords }) =>
    index.add({ id: `${type}/${id}`, title, keywords, result: { type, id, title } }),
  );
  return index;
}

/** Returns `[{ type, id, title }]`, best first. */
export function searchContent(query) {
  searchIndex ??= buildSearchIndex();
  return searchIndex.search(query).map(({ result }) => result);
}
