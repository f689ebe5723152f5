import { CHECKER_ITEMS } from '@/content/checker';
import GLOSSARY from '@/content/glossary.json';
import { GUIDES } from '@/content/guides';
import MYTHS from '@/content/myths.json';
import { getSectionTexts } from '@/lib/learn/guideText';

function createDocument(type, id, title, fields) {
  const { keywords = [], pinnedQueries = [], body = '', nextStep = null } = fields;
  return { type, id, title, keywords, pinnedQueries, body, nextStep };
}

function joinSectionText(sections) {
  return sections.flatMap((section) => [section.heading, ...getSectionTexts(section)]).join(' ');
}

/** Returns `[{ type, id, title, keywords, pinnedQueries, body, nextStep }]` for all content. */
export function listDocuments() {
  return [
    ...GUIDES.map(({ id, title, keywords, pinnedQueries, sections }) =>
      createDocument('guide', id, title, {
        keywords,
        pinnedQueries,
        body: joinSectionText(sections),
      }),
    ),
    ...CHECKER_ITEMS.map(({ id, question, keywords, pinnedQueries, nextStep }) =>
      createDocument('checker', id, question, { keywords, pinnedQueries, nextStep }),
    ),
    ...MYTHS.map(({ id, myth }) => createDocument('myth', id, myth, {})),
    ...GLOSSARY.map(({ id, term, keywords, aliases = [] }) =>
      createDocument('glossary', id, term, { keywords: [term, ...aliases, ...keywords] }),
    ),
  ];
}
