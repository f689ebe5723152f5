import { CHECKER_ITEMS } from '@/content/checker';
import glossary from '@/content/glossary.json';
import { GUIDES } from '@/content/guides';
import myths from '@/content/myths.json';

function createDocument(type, id, title, { keywords = [], body = '', nextStep = null }) {
  return { type, id, title, keywords, body, nextStep };
}

function joinSectionText(sections) {
  return sections
    .flatMap(({ heading, paragraphs, bullets = [] }) => [heading, ...paragraphs, ...bullets])
    .join(' ');
}

/** Returns all searchable content in one shape. */
export function listDocuments() {
  return [
    ...GUIDES.map(({ id, title, keywords, sections }) =>
      createDocument('guide', id, title, { keywords, body: joinSectionText(sections) }),
    ),
    ...CHECKER_ITEMS.map(({ id, question, keywords, nextStep }) =>
      createDocument('checker', id, question, { keywords, nextStep }),
    ),
    ...myths.map(({ id, myth }) => createDocument('myth', id, myth, {})),
    ...glossary.map(({ id, term, keywords, aliases = [] }) =>
      createDocument('glossary', id, term, { keywords: [term, ...aliases, ...keywords] }),
    ),
  ];
}
